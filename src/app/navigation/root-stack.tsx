import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PlaceDetailPage } from '@/pages/place-detail';

import { ErrorBoundary } from '../failure/ErrorBoundary';
import { accountScreens } from './account-screens';
import { communityScreens } from './community-screens';
import { itineraryScreens } from './itinerary-screens';
import { Tabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  // From iOS 26, a swipe anywhere goes back by default, which would take over panning the map.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: ({ children, navigation }) => (
    <ErrorBoundary onBack={navigation.goBack}>{children}</ErrorBoundary>
  ),
  screens: {
    Tabs,
    PlaceDetail: { screen: PlaceDetailPage, linking: 'places/:placeId' },
    ...accountScreens,
    ...communityScreens,
    ...itineraryScreens,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
