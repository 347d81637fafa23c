import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { FormScrollView, Header, ListGroup, ListRow, Screen } from '@/shared/ui';

import { useDevState } from '../menu/dev-state';
import type { GalleryStates } from './gallery-state';

const stateModules = require.context('./states', false, /\.tsx$/);
const pages = stateModules.keys().map((key) => ({
  name: key.slice('./'.length, -'.tsx'.length),
  states: Object.entries(stateModules<{ states: GalleryStates }>(key).states),
}));
const routes = pages.flatMap((page) =>
  page.states.map(([stateName, State]) => ({ name: `${page.name}/${stateName}`, State })),
);

type GalleryParamList = Record<string, undefined>;

const Stack = createNativeStackNavigator<GalleryParamList>();

function GalleryIndex({ navigation }: NativeStackScreenProps<GalleryParamList>): ReactNode {
  return (
    <Screen>
      <Header title="State gallery" onBack={() => useDevState.setState({ galleryRoute: null })} />
      <FormScrollView>
        {pages.map((page) => (
          <ListGroup key={page.name} title={page.name}>
            {page.states.map(([stateName]) => {
              const routeName = `${page.name}/${stateName}`;
              return (
                <ListRow
                  key={routeName}
                  title={routeName}
                  onPress={() => navigation.navigate(routeName)}
                />
              );
            })}
          </ListGroup>
        ))}
      </FormScrollView>
    </Screen>
  );
}

/** Shows each screen in each of its states. An unknown `routeName` opens the index. */
export function Gallery({ routeName }: { routeName: string }): ReactNode {
  const initialRouteName = routes.some((route) => route.name === routeName) ? routeName : 'index';
  return (
    <NavigationContainer>
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" component={GalleryIndex} />
        {routes.map(({ name, State }) => (
          <Stack.Screen key={name} name={name}>
            {() => (
              <Screen isFullBleed>
                <State />
              </Screen>
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
