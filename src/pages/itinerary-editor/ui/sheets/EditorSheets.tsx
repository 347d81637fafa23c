import { useState, type ReactNode } from 'react';

import { useFrozenValue } from '../../lib/use-frozen-value';
import type { EditorSheet } from '../../model/editor-actions';
import { AddStopBeforeSheet, AddStopSheet } from './add-stop/AddStopSheet';
import { CustomLocationSheet } from './add-stop/CustomLocationSheet';
import { DaySheet } from './day/DaySheet';
import { DepartureSheet } from './day/DepartureSheet';
import { MoveDaySheet } from './day/MoveDaySheet';
import { OptimiseDaySheet } from './day/OptimiseDaySheet';
import { SplitDaySheet } from './day/SplitDaySheet';
import { FuelPlanSheet } from './itinerary/FuelPlanSheet';
import { OptionsSheet } from './itinerary/OptionsSheet';
import { RoadPreferenceSheet } from './itinerary/RoadPreferenceSheet';
import { StartDateSheet } from './itinerary/StartDateSheet';
import { WarningsSheet } from './itinerary/WarningsSheet';
import type { ItinerarySheetProps } from './sheet-props';
import { FuelStopSheet } from './stop/FuelStopSheet';
import { LegSheet } from './stop/LegSheet';
import { MoveStopSheet } from './stop/MoveStopSheet';
import { ReplaceStopSheet } from './stop/ReplaceStopSheet';
import { StopSheet } from './stop/StopSheet';
import { DayNoteSheet, NotesSheet, StopNameSheet, StopNoteSheet, TitleSheet } from './TextSheets';

const ITINERARY_SHEETS = {
  options: OptionsSheet,
  title: TitleSheet,
  notes: NotesSheet,
  startDate: StartDateSheet,
  roadPreference: RoadPreferenceSheet,
  fuelPlan: FuelPlanSheet,
  warnings: WarningsSheet,
};

const DAY_SHEETS = {
  day: DaySheet,
  dayNote: DayNoteSheet,
  departure: DepartureSheet,
  moveDay: MoveDaySheet,
  splitDay: SplitDaySheet,
  optimiseDay: OptimiseDaySheet,
};

const STOP_SHEETS = {
  stop: StopSheet,
  stopNote: StopNoteSheet,
  stopName: StopNameSheet,
  moveStop: MoveStopSheet,
  replaceStop: ReplaceStopSheet,
  addStopBefore: AddStopBeforeSheet,
  leg: LegSheet,
};

const DESTINATION_SHEETS = { addStop: AddStopSheet, customLocation: CustomLocationSheet };

function SheetSwitch({
  sheet,
  ...liveProps
}: ItinerarySheetProps & { sheet: EditorSheet }): ReactNode {
  // A closing sheet keeps its last timeline, because the edit that closed it may remove its subject.
  const timeline = useFrozenValue(liveProps.timeline, !liveProps.isOpen);
  const props = { ...liveProps, timeline };

  if ('stopId' in sheet) {
    const Component = STOP_SHEETS[sheet.kind];
    const timelineStop = timeline.stops.find(({ stop }) => stop.id === sheet.stopId);
    const timelineDay = timelineStop && timeline.days[timelineStop.dayIndex];
    return (
      timelineDay && <Component {...props} timelineDay={timelineDay} timelineStop={timelineStop} />
    );
  }
  if ('dayId' in sheet) {
    const Component = DAY_SHEETS[sheet.kind];
    const timelineDay = timeline.days.find(({ day }) => day.id === sheet.dayId);
    return timelineDay && <Component {...props} timelineDay={timelineDay} />;
  }
  if ('destination' in sheet) {
    const Component = DESTINATION_SHEETS[sheet.kind];
    return <Component {...props} destination={sheet.destination} position={sheet.position} />;
  }
  if ('placeId' in sheet)
    return <FuelStopSheet {...props} placeId={sheet.placeId} dayIndex={sheet.dayIndex} />;
  const Component = ITINERARY_SHEETS[sheet.kind];
  return <Component {...props} />;
}

type EditorSheetsProps = Omit<ItinerarySheetProps, 'isOpen'> & { sheet: EditorSheet | null };

/** Shows `sheet`, and keeps the previous sheet mounted for its closing animation. */
export function EditorSheets({ sheet, ...props }: EditorSheetsProps): ReactNode {
  const [mounted, setMounted] = useState<{ key: number; sheet: EditorSheet }[]>([]);
  const latest = mounted.at(-1);
  if (sheet && sheet !== latest?.sheet) {
    setMounted([...mounted.slice(-1), { key: (latest?.key ?? 0) + 1, sheet }]);
  }
  return mounted.map((entry) => (
    <SheetSwitch key={entry.key} sheet={entry.sheet} isOpen={entry.sheet === sheet} {...props} />
  ));
}
