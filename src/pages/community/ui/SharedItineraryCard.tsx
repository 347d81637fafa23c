import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorLine, describeSharedItinerary, formatTimeAgo } from '@/entities/community';
import { RatingSummary } from '@/entities/place';
import type { SharedItinerarySummary } from '@/shared/api';
import { useUnits } from '@/shared/preferences';
import { Card, Text, TitledCover } from '@/shared/ui';

type SharedItineraryCardProps = { share: SharedItinerarySummary; onPress: () => void };

export function SharedItineraryCard({ share, onPress }: SharedItineraryCardProps): ReactNode {
  const units = useUnits();
  return (
    <Card onPress={onPress} className="mb-1.5">
      <TitledCover
        cover={{ landscape: share.landscape, category: share.coverCategory }}
        title={share.title}
        subtitle={describeSharedItinerary(share, units)}
        className="-m-px rounded-t-card"
      />
      <View className="gap-2.5 px-3.5 py-3">
        {share.summary !== '' && <Text numberOfLines={2}>{share.summary}</Text>}
        <AuthorLine
          author={share.author}
          caption={formatTimeAgo(share.createdAt)}
          trailing={<RatingSummary ratingAvg={share.ratingAvg} ratingCount={share.ratingCount} />}
        />
      </View>
    </Card>
  );
}
