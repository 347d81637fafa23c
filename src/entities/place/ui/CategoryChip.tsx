import type { ReactNode } from 'react';

import type { Category } from '@/shared/api';
import { CATEGORY_COLORS } from '@/shared/theme';
import { Chip, useTheme } from '@/shared/ui';

import { CATEGORY_ICONS } from '../config/categories';
import { CATEGORY_LABELS } from '../config/labels';

type CategoryChipProps = {
  category: Category;
  isSelected: boolean;
  isFloating?: boolean;
  onPress: () => void;
};

export function CategoryChip({ category, ...props }: CategoryChipProps): ReactNode {
  // The category colours lack contrast on the dark surface.
  const iconTint = useTheme().colorScheme === 'light' ? CATEGORY_COLORS[category] : undefined;
  return (
    <Chip
      label={CATEGORY_LABELS[category]}
      icon={CATEGORY_ICONS[category]}
      iconTint={iconTint}
      {...props}
    />
  );
}
