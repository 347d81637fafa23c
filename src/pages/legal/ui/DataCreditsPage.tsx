import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormScrollView, Header, Icon, ListGroup, ListRow, openLink, Screen } from '@/shared/ui';

import { CREDITS } from '../config/credits';

export function DataCreditsPage(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title="Data credits" onBack={navigation.goBack} />
      <FormScrollView className="gap-6 px-4 pb-6 pt-2">
        {Object.entries(CREDITS).map(([title, credits]) => (
          <ListGroup key={title} title={title}>
            {credits.map(({ name, description, url }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={description}
                trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
                onPress={() => openLink(url)}
              />
            ))}
          </ListGroup>
        ))}
      </FormScrollView>
    </Screen>
  );
}
