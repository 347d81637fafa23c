import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SHADOWS } from '@/shared/theme';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { useTabBarInset } from '../layout/TabBar';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { FontScaleLimit } from '../theme/FontScaleLimit';
import { hideToast, useToastStore } from './toast';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const MAX_SHORT_MESSAGE_LENGTH = 50;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(useTabBarInset(), keyboardHeight + 12);

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.action || toast.isError || toast.message.length > MAX_SHORT_MESSAGE_LENGTH;
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const {
    message,
    action,
    isError,
    icon = isError ? 'alert-circle-outline' : 'check-circle-outline',
  } = toast;
  return (
    <View
      role="status"
      className="absolute inset-x-4 min-h-[52px] flex-row items-center gap-2.5 rounded-button border border-outline bg-surface pl-4"
      style={[SHADOWS.raised, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <FontScaleLimit>
        {!action && <Icon name={icon} color={isError ? 'error' : 'textSecondary'} />}
        <Text variant="card" weight="regular" className="flex-1 py-3 pr-2">
          {message}
        </Text>
        {action && (
          <View className="-ml-4 flex-row items-center">
            <Button
              label={action.label}
              variant="text"
              size="small"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
            {/* A toast with an action takes touches, so it blocks the controls beneath it. */}
            <IconButton
              icon="close"
              label="Hide message"
              size={36}
              className="mr-1.5"
              color="textSecondary"
              onPress={hideToast}
            />
          </View>
        )}
      </FontScaleLimit>
    </View>
  );
}
