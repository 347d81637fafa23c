import { useState, type ReactNode } from 'react';

import { FontScaleLimit, Icon, MenuSheet, Text, Touchable } from '@/shared/ui';

type SortMenuProps<Sort extends string> = {
  labels: Record<Sort, string>;
  sort: Sort;
  onChange: (sort: Sort) => void;
};

/** Names a list's sort order, and opens a sheet to change it. */
export function SortMenu<Sort extends string>({
  labels,
  sort,
  onChange,
}: SortMenuProps<Sort>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Sort: ${labels[sort]}`}
        className="min-h-11 flex-row items-center gap-0.5"
        onPress={() => setIsOpen(true)}
      >
        <FontScaleLimit>
          <Text variant="label" weight="semibold" color="textSecondary">
            {labels[sort]}
          </Text>
        </FontScaleLimit>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <MenuSheet
        isOpen={isOpen}
        title="Sort by"
        items={(Object.keys(labels) as Sort[]).map((option) => ({
          title: labels[option],
          isSelected: option === sort,
          onPress: () => onChange(option),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
