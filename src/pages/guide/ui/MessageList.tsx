import dayjs from 'dayjs';
import { useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { disableMaintenanceNotice, GiftedChat, type IMessage } from 'react-native-gifted-chat';
import useLatestCallback from 'use-latest-callback';

import { Text } from '@/shared/ui';

import type { ChatMessage } from '../model/chat-store';
import { MessageRow, type MessageHandlers } from './MessageRow';

disableMaintenanceNotice();

type ListItem = IMessage & { message: ChatMessage };
type ListRef = NonNullable<ComponentProps<typeof GiftedChat<ListItem>>['messagesContainerRef']>;

type MessageListProps = MessageHandlers & {
  messages: ChatMessage[];
  dayLabels: Map<string, string>;
  footer: ReactNode;
};

function toListItem(message: ChatMessage): ListItem {
  const { id, text, at, role } = message;
  return { _id: id, text, createdAt: new Date(at), user: { _id: role }, message };
}

function DateSeparator({ date }: { date: Date | number }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" className="pt-3 text-center">
      {dayjs().isSame(date, 'day') ? 'Today' : dayjs(date).format('dddd D MMMM')}
    </Text>
  );
}

export function MessageList({
  messages,
  dayLabels,
  footer,
  ...props
}: MessageListProps): ReactNode {
  const listRef = useRef<ListRef['current']>(null);
  const listHeightRef = useRef(Infinity);
  const lastLayoutRef = useRef({ id: '', height: 0 });
  const items = useMemo(() => messages.map(toListItem).reverse(), [messages]);
  const isAllToday = dayjs().isSame(messages[0]?.at, 'day');
  // Stable handlers keep the rows from rendering on each keystroke in the composer.
  const handlers: MessageHandlers = {
    onAccept: useLatestCallback(props.onAccept),
    onRevise: useLatestCallback(props.onRevise),
    onOpenPlace: useLatestCallback(props.onOpenPlace),
    onAddPlace: useLatestCallback(props.onAddPlace),
    onReport: useLatestCallback(props.onReport),
  };

  /** The list is inverted, so a tall reply would otherwise open, or expand, at its last line. */
  function scrollToMessageStart(id: string, { nativeEvent }: LayoutChangeEvent): void {
    const height = Math.round(nativeEvent.layout.height);
    const isNewOrTaller = id !== lastLayoutRef.current.id || height > lastLayoutRef.current.height;
    if (id !== messages.at(-1)?.id || !isNewOrTaller) return;
    lastLayoutRef.current = { id, height };
    const offset = Math.max(height - listHeightRef.current, 0);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <GiftedChat<ListItem>
        messages={items}
        messagesContainerRef={listRef as ListRef}
        user={{ _id: 'user' }}
        isAlignedTop
        isDayAnimationEnabled={false}
        // The screen avoids the keyboard, because its composer also serves the empty state.
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ enabled: false }}
        renderInputToolbar={() => null}
        renderDay={({ createdAt }) => (isAllToday ? null : <DateSeparator date={createdAt} />)}
        renderMessage={({ currentMessage: { message } }) => (
          <View onLayout={(event) => scrollToMessageStart(message.id, event)}>
            <MessageRow message={message} dayLabels={dayLabels} {...handlers} />
          </View>
        )}
        renderFooter={() => footer}
        listProps={{
          role: 'log',
          initialNumToRender: 6,
          windowSize: 7,
          keyboardDismissMode: 'on-drag',
        }}
      />
    </View>
  );
}
