import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CommunityPage } from '@/pages/community';
import { ExplorePage } from '@/pages/explore';
import { GuidePage } from '@/pages/guide';
import { HomePage } from '@/pages/home';
import { ItineraryListPage } from '@/pages/itinerary-list';

import { ErrorBoundary } from '../failure/ErrorBoundary';
import { NavigationTabBar } from './NavigationTabBar';

export const Tabs = createBottomTabNavigator({
  backBehavior: 'history',
  tabBar: (props) => <NavigationTabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ children, route, navigation }) => (
    <ErrorBoundary onBack={route.name === 'Home' ? undefined : () => navigation.navigate('Home')}>
      {children}
    </ErrorBoundary>
  ),
  screens: {
    Home: { screen: HomePage, linking: '' },
    Explore: { screen: ExplorePage, linking: 'explore' },
    ItineraryList: { screen: ItineraryListPage, linking: 'trips' },
    Guide: { screen: GuidePage, linking: 'guide' },
    Community: { screen: CommunityPage, linking: 'community' },
  },
});
