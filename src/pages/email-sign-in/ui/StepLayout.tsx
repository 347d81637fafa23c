import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { FormScrollView, Header, Icon, Screen, Text, type IconName } from '@/shared/ui';

type StepLayoutProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: ReactNode;
  onBack: () => void;
}>;

export function StepLayout({ icon, title, message, onBack, children }: StepLayoutProps): ReactNode {
  return (
    <Screen>
      <Header title="Sign in" onBack={onBack} />
      <FormScrollView className="gap-5 px-6 py-3">
        <View className="gap-1.5">
          <View className="mb-2.5 h-14 w-14 items-center justify-center rounded-card bg-accentContainer">
            <Icon name={icon} size={28} color="accent" />
          </View>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="card" weight="regular" color="textSecondary">
            {message}
          </Text>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  );
}
