import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { useDialogStore } from './dialog';

export function DialogHost(): ReactNode {
  const dialog = useDialogStore((state) => state.dialogs[0]);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  const { title, message, actions, cancelLabel = 'Cancel', close } = dialog;
  return (
    <Modal
      visible
      onDismiss={() => close(null)}
      overlayAccessibilityLabel="Dismiss"
      contentContainerStyle={{ margin: 24, flexShrink: 1, borderRadius: 24 }}
    >
      <View
        role="alertdialog"
        aria-label={title}
        className="shrink rounded-sheet border border-border bg-surface"
      >
        {/* Unlike a browser, Yoga stretches a content-sized parent around a child that grows. */}
        <ScrollView bounces={false} className="grow-0" contentContainerClassName="gap-2 p-5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary" className="pb-3">
            {message}
          </Text>
          {actions.map(({ value, label, variant }) => (
            <Button
              key={value}
              label={label}
              variant={variant}
              size="medium"
              onPress={() => close(value)}
            />
          ))}
          <Button label={cancelLabel} variant="outline" size="medium" onPress={() => close(null)} />
        </ScrollView>
      </View>
    </Modal>
  );
}
