import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/shared/ui';

const TABS = [
  { routeName: 'Home', label: 'Home', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  { routeName: 'Explore', label: 'Explore', icon: 'compass-outline', selectedIcon: 'compass' },
  { routeName: 'ItineraryList', label: 'Trips', icon: 'map-outline', selectedIcon: 'map' },
  { routeName: 'Guide', label: 'Guide', icon: 'creation-outline', selectedIcon: 'creation' },
  {
    routeName: 'Community',
    label: 'Community',
    icon: 'account-group-outline',
    selectedIcon: 'account-group',
  },
] as const;

export function NavigationTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const currentRouteName = state.routes[state.index]?.name;

  function pressTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  // The guide's composer occupies the bottom edge, and its header has a back button.
  if (currentRouteName === 'Guide') return null;
  return (
    <TabBar
      tabs={TABS.map((tab) => ({
        ...tab,
        isSelected: tab.routeName === currentRouteName,
        onPress: () => pressTab(tab.routeName),
      }))}
    />
  );
}
