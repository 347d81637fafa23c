import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppConfig } from '@/shared/config';
import { FormScrollView, Header, Screen, Text } from '@/shared/ui';

import { PRIVACY_POLICY, TERMS, type LegalDocument } from '../config/documents';

function DocumentPage({ title, summary, sections }: LegalDocument): ReactNode {
  const navigation = useNavigation();
  const { supportEmail } = useAppConfig();
  const contactSection = { heading: 'Contact us', text: `Write to ${supportEmail}.` };
  return (
    <Screen>
      <Header title={title} onBack={navigation.goBack} />
      <FormScrollView className="gap-6 px-5 pb-8 pt-2">
        <View className="rounded-card bg-secondaryContainer p-4">
          <Text variant="card" color="secondary">
            {summary}
          </Text>
        </View>
        {[...sections, contactSection].map(({ heading, text }) => (
          <View key={heading} className="gap-1.5">
            <Text role="heading" variant="section">
              {heading}
            </Text>
            <Text
              selectable
              variant="card"
              weight="regular"
              color="textSecondary"
              style={{ lineHeight: 23 }}
            >
              {text}
            </Text>
          </View>
        ))}
      </FormScrollView>
    </Screen>
  );
}

export function TermsPage(): ReactNode {
  return <DocumentPage {...TERMS} />;
}

export function PrivacyPage(): ReactNode {
  return <DocumentPage {...PRIVACY_POLICY} />;
}
