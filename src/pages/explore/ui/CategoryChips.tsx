import type { ReactNode } from 'react';

import { CATEGORIES, CategoryChip } from '@/entities/place';
import type { Category } from '@/shared/api';
import { toggleItem } from '@/shared/lib';

type CategoryChipsProps = {
  categories: Category[];
  isFloating?: boolean;
  onChange: (categories: Category[]) => void;
};

export function CategoryChips({ categories, isFloating, onChange }: CategoryChipsProps): ReactNode {
  return CATEGORIES.map((category) => (
    <CategoryChip
      key={category}
      category={category}
      isFloating={isFloating}
      isSelected={categories.includes(category)}
      onPress={() => onChange(toggleItem(categories, category))}
    />
  ));
}
