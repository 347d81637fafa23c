import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NearbyPlace, PlaceRead, PlaceSource } from '@/shared/api';
import { formatCoordinates, formatDistance, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import {
  Icon,
  ListGroup,
  openLink,
  Text,
  Touchable,
  useHasLargeText,
  type IconName,
} from '@/shared/ui';

import { describeFacilities } from '../lib/describe-facilities';
import { copyCoordinates } from '../lib/place-actions';
import type { PlaceSummary } from '../model/place-summary';

const SOURCE_LABELS: Record<PlaceSource, string> = {
  catalogue: 'Saltbush and OpenStreetMap',
  openstreetmap: '© OpenStreetMap contributors',
  submission: 'A Saltbush traveller',
};

type FactRowProps = {
  label: string;
  value: string;
  detail?: string | false;
  action?: { icon: IconName; hint: string; onPress: () => void };
};

function FactRow({ label, value, detail, action }: FactRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const labelText = (
    <Text variant="label" color="textSecondary" className="min-w-16 self-start pt-0.5">
      {label}
    </Text>
  );
  const content = (
    <View className="min-h-11 flex-row items-center gap-2 px-4 py-2.5">
      {!hasLargeText && labelText}
      <View className="flex-1">
        {hasLargeText && labelText}
        {value !== '' && <Text>{value}</Text>}
        {Boolean(detail) && (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {action && <Icon name={action.icon} size={18} color="textSecondary" />}
    </View>
  );
  if (!action) return content;
  return (
    <Touchable accessibilityHint={action.hint} onPress={() => action.onPress()}>
      {content}
    </Touchable>
  );
}

function FacilitiesRow({ facilities, category }: PlaceRead): ReactNode {
  const { recorded, unrecorded } = describeFacilities(facilities, category);
  return (
    <FactRow
      label={category === 'track' ? 'Access' : 'Facilities'}
      value={joinDetails(...recorded)}
      detail={unrecorded.length > 0 && `Not recorded: ${unrecorded.join(', ')}`}
    />
  );
}

function SourceRow({ source, lat, lng }: PlaceRead): ReactNode {
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=15/${lat}/${lng}`;
  return (
    <FactRow
      label="Source"
      value={SOURCE_LABELS[source]}
      action={
        source === 'submission'
          ? undefined
          : { icon: 'open-in-new', hint: 'Opens OpenStreetMap', onPress: () => openLink(url) }
      }
    />
  );
}

type FactsCardProps = {
  place: PlaceSummary;
  details: PlaceRead | undefined;
  nearestFuel: NearbyPlace | null;
  onOpenPlace: (placeId: string) => void;
};

export function FactsCard({ place, details, nearestFuel, onOpenPlace }: FactsCardProps): ReactNode {
  const units = useUnits();
  return (
    <ListGroup>
      {place.track && (
        <FactRow label="Length" value={formatDistance(place.track.lengthKm, units)} />
      )}
      {details && <FacilitiesRow {...details} />}
      <FactRow
        label={place.track ? 'Midpoint' : 'Location'}
        value={formatCoordinates(place)}
        action={{
          icon: 'content-copy',
          hint: 'Copies the coordinates',
          onPress: () => void copyCoordinates(place),
        }}
      />
      {nearestFuel && (
        <FactRow
          label={details?.facilities.hasFuel ? 'Next fuel' : 'Fuel'}
          value={nearestFuel.place.name}
          detail={joinDetails(
            `Nearest, ${formatDistance(nearestFuel.distanceKm, units)} in a straight line`,
            nearestFuel.place.facilities.hasDiesel && 'diesel',
          )}
          action={{
            icon: 'chevron-right',
            hint: 'Opens the nearest fuel stop',
            onPress: () => onOpenPlace(nearestFuel.place.id),
          }}
        />
      )}
      {details && <SourceRow {...details} />}
    </ListGroup>
  );
}
