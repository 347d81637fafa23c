import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { chooseCoverArt, formatDateRange } from '@/entities/itinerary';
import type { PlanDay, Proposal } from '@/shared/api';
import { formatCount, formatDistance, formatDuration, joinDetails, type Units } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Badge, Button, Card, CoverArt, FontScaleLimit, Notice, Text } from '@/shared/ui';
import { formatUnsealedRange } from '@/widgets/route-overview';

import { createProposalItinerary } from '../model/proposal-itinerary';

const COLLAPSED_DAY_COUNT = 3;

type ProposalCardProps = { proposal: Proposal; onAccept: () => void; onRevise: () => void };

function formatProposalTotals(proposal: Proposal, units: Units): string {
  const { days, unsealedKm, unrecordedKm } = proposal;
  const distanceKm = days.reduce((sum, day) => sum + day.distanceKm, 0);
  const durationMin = days.reduce((sum, day) => sum + day.durationMin, 0);
  return joinDetails(
    formatDistance(distanceKm, units),
    formatDuration(durationMin),
    unsealedKm + unrecordedKm >= 1 && `${formatUnsealedRange(proposal, units)} unsealed`,
  );
}

function DayRow({ day, dayNumber }: { day: PlanDay; dayNumber: number }): ReactNode {
  const units = useUnits();
  const isRestDay = day.stops.length === 0;
  return (
    <View role="listitem" className="flex-row gap-2 border-t border-border py-2">
      <View className="min-w-14">
        <Text variant="label" weight="semibold">
          Day {dayNumber}
        </Text>
        {!isRestDay && (
          <Text variant="caption" color="textSecondary">
            {formatDistance(day.distanceKm, units)}
          </Text>
        )}
      </View>
      <Text variant="label" color={isRestDay ? 'textSecondary' : 'text'} className="flex-1">
        {isRestDay ? 'Rest day' : joinDetails(...day.stops.map(({ place }) => place.name))}
      </Text>
    </View>
  );
}

export function ProposalCard({ proposal, onAccept, onRevise }: ProposalCardProps): ReactNode {
  const { title, days, notes } = proposal;
  const units = useUnits();
  // Hiding a single day would save no space.
  const [isExpanded, setIsExpanded] = useState(days.length <= COLLAPSED_DAY_COUNT + 1);
  const itinerary = useMemo(() => createProposalItinerary(proposal), [proposal]);
  const cover = chooseCoverArt(itinerary);
  const placeCount = new Set(days.flatMap(({ stops }) => stops.map(({ place }) => place.id))).size;
  return (
    <Card role="group" aria-label={`Proposed trip: ${title}`} className="overflow-hidden">
      <CoverArt
        landscape={cover.landscape}
        // This wide crop would cut off the figure on the lookout.
        category={cover.category === 'lookout' ? 'track' : cover.category}
        style={{ aspectRatio: 2.5 }}
      />
      <View className="absolute right-2 top-2">
        <FontScaleLimit>
          <Badge
            tone="surface"
            icon="check-decagram-outline"
            label={formatCount(placeCount, 'verified place')}
          />
        </FontScaleLimit>
      </View>
      <View className="gap-2 p-3.5 pt-3">
        <View>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {itinerary.startDate !== null && (
            <Text variant="label">{formatDateRange(itinerary)}</Text>
          )}
          <Text variant="label" color="textSecondary">
            {formatProposalTotals(proposal, units)}
          </Text>
        </View>
        <View role="list" className="-mb-1">
          {(isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT)).map((day, index) => (
            <DayRow key={index} day={day} dayNumber={index + 1} />
          ))}
        </View>
        {!isExpanded && (
          <Button
            label={`Show all ${days.length} days`}
            icon="chevron-down"
            variant="text"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {notes.map((note, index) => (
          <Notice key={index} message={note} />
        ))}
        <View className="mt-0.5 flex-row gap-2.5">
          <Button
            label="Revise"
            variant="outline"
            size="medium"
            className="flex-1"
            onPress={onRevise}
          />
          <Button label="Accept" size="medium" className="flex-1" onPress={onAccept} />
        </View>
      </View>
    </Card>
  );
}
