import { createNavigationContainerRef } from '@react-navigation/native';

// A mapped type satisfies the container's index signature, which the global interface cannot.
type RootParamList = Pick<ReactNavigation.RootParamList, keyof ReactNavigation.RootParamList>;

/** Navigates from code that renders outside a screen, such as providers and sheet portals. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
