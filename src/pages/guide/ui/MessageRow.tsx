import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PlaceRead, Proposal } from '@/shared/api';
import { Icon, Text, Touchable } from '@/shared/ui';

import type { ChatMessage } from '../model/chat-store';
import { ProposalCard } from './ProposalCard';
import { RecommendationCard } from './RecommendationCard';

export type MessageHandlers = {
  onAccept: (proposal: Proposal) => void;
  onRevise: (proposal: Proposal) => void;
  onOpenPlace: (place: PlaceRead) => void;
  onAddPlace: (place: PlaceRead) => void;
  onReport: (message: ChatMessage) => void;
};

type MessageRowProps = MessageHandlers & { message: ChatMessage; dayLabels: Map<string, string> };

export const MessageRow = memo(function MessageRow({
  message,
  dayLabels,
  ...handlers
}: MessageRowProps): ReactNode {
  const { role, text, proposal, places = [] } = message;
  if (role === 'user') {
    return (
      <View className="mx-4 mt-3 max-w-[80%] self-end rounded-card rounded-br-md bg-surfaceVariant px-3.5 py-2.5">
        <Text selectable>{text}</Text>
      </View>
    );
  }
  return (
    <View className="gap-2.5 px-4 pt-3">
      <Text selectable>{text}</Text>
      {proposal && (
        <ProposalCard
          proposal={proposal}
          onAccept={() => handlers.onAccept(proposal)}
          onRevise={() => handlers.onRevise(proposal)}
        />
      )}
      {places.map(({ place, reason }) => (
        <RecommendationCard
          key={place.id}
          place={place}
          reason={reason}
          dayLabel={dayLabels.get(place.id)}
          onOpen={() => handlers.onOpenPlace(place)}
          onAdd={() => handlers.onAddPlace(place)}
        />
      ))}
      <Touchable
        aria-label="Report this reply"
        hitSlop={{ top: 10, bottom: 6 }}
        onPress={() => handlers.onReport(message)}
        className="-mt-1.5 min-h-7 flex-row items-center gap-1 self-start pr-3"
      >
        <Icon name="flag-outline" size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          Report
        </Text>
      </Touchable>
    </View>
  );
});
