import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header, Icon, IconButton, Text, Touchable } from '@/shared/ui';

type GuideHeaderProps = {
  isVoiceReplyEnabled: boolean;
  onVoiceReplyChange: (isOn: boolean) => void;
  /** Omitted while the conversation is empty. */
  onNewChat?: () => void;
  onBack: () => void;
};

export function GuideHeader({
  isVoiceReplyEnabled: isOn,
  onVoiceReplyChange,
  onNewChat,
  onBack,
}: GuideHeaderProps): ReactNode {
  const color = isOn ? 'secondary' : 'textSecondary';
  return (
    <View className="border-b border-border">
      <Header
        title="Guide"
        onBack={onBack}
        trailing={
          <>
            {onNewChat && (
              <IconButton icon="square-edit-outline" label="New chat" onPress={onNewChat} />
            )}
            <Touchable
              role="switch"
              aria-label="Voice replies"
              aria-checked={isOn}
              hitSlop={4}
              onPress={() => onVoiceReplyChange(!isOn)}
              className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${isOn ? 'bg-secondaryContainer' : 'bg-surfaceVariant'}`}
            >
              <Icon name={isOn ? 'volume-high' : 'volume-off'} size={17} color={color} />
              <Text variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.1}>
                Voice replies {isOn ? 'on' : 'off'}
              </Text>
            </Touchable>
          </>
        }
      />
    </View>
  );
}
