import type { ReactNode } from 'react';

import {
  MAX_NOTE_LENGTH,
  MAX_STOP_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  renameStop,
  setDayNote,
  setNotes,
  setStopNote,
  setTitle,
} from '@/entities/itinerary';

import type { DaySheetProps, ItinerarySheetProps, StopSheetProps } from './sheet-props';
import { TextSheet } from './TextSheet';

const NOTE_FIELD = { label: 'Note', characterLimit: MAX_NOTE_LENGTH };

export function TitleSheet(props: ItinerarySheetProps): ReactNode {
  const field = {
    label: 'Trip name',
    initialText: props.timeline.itinerary.title,
    characterLimit: MAX_TITLE_LENGTH,
    requiredMessage: 'Give your trip a name.',
  };
  return <TextSheet {...props} title="Rename trip" field={field} applyText={setTitle} />;
}

export function NotesSheet(props: ItinerarySheetProps): ReactNode {
  const field = {
    ...NOTE_FIELD,
    initialText: props.timeline.itinerary.notes,
    placeholder: 'Who’s coming, permits to book, what to pack',
  };
  return <TextSheet {...props} title="Trip notes" field={field} applyText={setNotes} />;
}

export function DayNoteSheet({ timelineDay: { day }, ...props }: DaySheetProps): ReactNode {
  return (
    <TextSheet
      {...props}
      title={`Note for Day ${day.index + 1}`}
      field={{
        ...NOTE_FIELD,
        initialText: day.note,
        placeholder: 'Air down at the gate, fill the water tank',
      }}
      applyText={(itinerary, text) => setDayNote(itinerary, day.id, text)}
    />
  );
}

export function StopNoteSheet({ timelineStop: { stop }, ...props }: StopSheetProps): ReactNode {
  return (
    <TextSheet
      {...props}
      title={`Note for ${stop.name}`}
      field={{
        ...NOTE_FIELD,
        initialText: stop.note,
        placeholder: 'Booking number, gate code, the best site',
      }}
      applyText={(itinerary, text) => setStopNote(itinerary, stop.id, text)}
    />
  );
}

export function StopNameSheet({ timelineStop: { stop }, ...props }: StopSheetProps): ReactNode {
  const field = {
    label: 'Name',
    initialText: stop.name,
    characterLimit: MAX_STOP_NAME_LENGTH,
    requiredMessage: 'Give this pin a name.',
  };
  return (
    <TextSheet
      {...props}
      title="Rename pin"
      field={field}
      applyText={(itinerary, text) => renameStop(itinerary, stop.id, text)}
    />
  );
}
