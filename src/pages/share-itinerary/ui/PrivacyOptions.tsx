import type { ReactNode } from 'react';

import { formatDateRange, type Itinerary } from '@/entities/itinerary';
import { formatCount, joinDetails } from '@/shared/lib';
import { ListGroup, SwitchRow } from '@/shared/ui';

import { countCustomLocations, countNotes, type ShareOptions } from '../model/share-options';

type PrivacyOptionsProps = {
  itinerary: Itinerary;
  options: ShareOptions;
  onChange: (options: ShareOptions) => void;
};

/** One switch for each kind of private content that `itinerary` has. */
export function PrivacyOptions({ itinerary, options, onChange }: PrivacyOptionsProps): ReactNode {
  const locationCount = countCustomLocations(itinerary);
  const noteCount = countNotes(itinerary);
  const rows = (
    [
      {
        key: 'includesDates',
        icon: 'calendar-outline',
        title: 'Include dates',
        content: formatDateRange(itinerary),
      },
      {
        key: 'includesCustomLocations',
        icon: 'map-marker-outline',
        title: 'Include dropped pins',
        content: locationCount > 0 && formatCount(locationCount, 'pin'),
      },
      {
        key: 'includesNotes',
        icon: 'note-text-outline',
        title: 'Include notes',
        content: noteCount > 0 && formatCount(noteCount, 'note'),
      },
    ] as const
  ).filter((row) => row.content);

  if (rows.length === 0) return null;
  return (
    <ListGroup title="Private unless you include it">
      {rows.map(({ key, content, ...row }) => (
        <SwitchRow
          key={key}
          {...row}
          subtitle={joinDetails(content, options[key] ? 'public' : 'private')}
          isOn={options[key]}
          onChange={(isOn) => onChange({ ...options, [key]: isOn })}
        />
      ))}
    </ListGroup>
  );
}
