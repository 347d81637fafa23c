import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/shared/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useBottomInset } from './use-bottom-inset';

const TAB_BAR_HEIGHT = 60;

type Tab = {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  onPress: () => void;
};

/** Returns the bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + 16;
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const bottom = useBottomInset();
  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row rounded-full border border-border bg-surface px-2.5"
      style={[SHADOWS.floating, { bottom, height: TAB_BAR_HEIGHT }]}
    >
      {tabs.map(({ label, icon, selectedIcon, isSelected, onPress }) => {
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={onPress}
            className="min-w-11 grow items-center justify-center gap-0.5"
          >
            <Icon name={isSelected ? selectedIcon : icon} size={25} color={color} />
            <Text
              variant="badge"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
