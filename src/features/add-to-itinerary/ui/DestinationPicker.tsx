import { useState, type ReactNode } from 'react';

import { addCalendarDays, formatDayDate, type Day, type Itinerary } from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import { Badge, Button, Card, EmptyState, Icon, ListGroup, ListRow, Text } from '@/shared/ui';

import { buildPlaceDayLabels } from '../model/use-place-day-labels';
import { ItineraryOption } from './ItineraryOption';

type DestinationPickerProps = {
  placeId: string;
  /** The first one is selected initially. */
  itineraries: Itinerary[];
  onSelectDay: (itinerary: Itinerary, day: Day) => void;
  onSelectNewDay: (itinerary: Itinerary) => void;
  onSelectNewItinerary: () => void;
};

function describeDay({ stops, isRestDay }: Day): string {
  if (stops.length === 0) return isRestDay ? 'Rest day' : 'No stops yet';
  return [...new Set([stops[0]?.name, stops.at(-1)?.name])].join(' to ');
}

function formatDayTitle({ startDate }: Itinerary, { index }: Day): string {
  const date = startDate && formatDayDate(addCalendarDays(startDate, index));
  return joinDetails(`Day ${index + 1}`, date);
}

export function DestinationPicker({
  placeId,
  itineraries,
  onSelectDay,
  onSelectNewDay,
  onSelectNewItinerary,
}: DestinationPickerProps): ReactNode {
  const [selectedId, setSelectedId] = useState(itineraries[0]?.id ?? null);
  const selected = itineraries.find(({ id }) => id === selectedId);
  const newItineraryAction = { label: 'Start a new trip', onPress: onSelectNewItinerary };

  if (itineraries.length === 0) {
    return (
      <EmptyState
        icon="map-plus"
        title="No trips yet"
        message="Start one with this place on Day 1, then keep exploring."
        action={{ ...newItineraryAction, icon: 'plus', variant: 'primary' }}
      />
    );
  }

  if (!selected) {
    return (
      <>
        <ListGroup title="Which trip?">
          {itineraries.map((itinerary) => {
            const dayLabel = buildPlaceDayLabels(itinerary).get(placeId);
            return (
              <ItineraryOption
                key={itinerary.id}
                itinerary={itinerary}
                onPress={() => setSelectedId(itinerary.id)}
              >
                {dayLabel !== undefined && <Badge label={dayLabel} tone="success" />}
                <Icon name="chevron-right" color="textSecondary" />
              </ItineraryOption>
            );
          })}
        </ListGroup>
        <Button {...newItineraryAction} icon="plus" variant="outline" />
      </>
    );
  }

  return (
    <>
      <Card>
        <ItineraryOption itinerary={selected} onPress={() => setSelectedId(null)}>
          <Text variant="label" weight="semibold" color="accent">
            Change
          </Text>
        </ItineraryOption>
      </Card>
      <ListGroup title="Which day?">
        {selected.days.map((day) => (
          <ListRow
            key={day.id}
            title={formatDayTitle(selected, day)}
            subtitle={describeDay(day)}
            onPress={() => onSelectDay(selected, day)}
            badge={
              day.stops.some((stop) => stop.placeId === placeId) && (
                <Badge label="Already here" tone="success" />
              )
            }
            trailing={<Icon name="plus" color="accent" />}
          />
        ))}
        <ListRow
          title="A new day"
          subtitle={`Adds Day ${selected.days.length + 1} to the end`}
          onPress={() => onSelectNewDay(selected)}
          trailing={<Icon name="calendar-plus-outline" color="accent" />}
        />
      </ListGroup>
    </>
  );
}
