import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ErrorBoundary } from '../failure/ErrorBoundary';
import { accountScreens } from './account-screens';
import { communityScreens } from './community-screens';
import { editorScreens } from './editor-screens';
import { exportScreens } from './export-screens';
import { placeScreens } from './place-screens';
import { planningScreens } from './planning-screens';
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
    ...accountScreens,
    ...communityScreens,
    ...editorScreens,
    ...exportScreens,
    ...placeScreens,
    ...planningScreens,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
