import type {
  ItineraryEdit,
  PlaceSnapshot,
  StopDestination,
  WarningFix,
} from '@/entities/itinerary';
import type { Coordinates } from '@/shared/api';
import type { IconName } from '@/shared/ui';

type ItinerarySheetKind =
  'options' | 'title' | 'notes' | 'startDate' | 'roadPreference' | 'fuelPlan' | 'warnings';
type DaySheetKind = 'day' | 'dayNote' | 'departure' | 'moveDay' | 'splitDay' | 'optimiseDay';
type StopSheetKind =
  'stop' | 'stopNote' | 'stopName' | 'moveStop' | 'replaceStop' | 'addStopBefore' | 'leg';

export type EditorSheet =
  | { kind: ItinerarySheetKind }
  | { kind: DaySheetKind; dayId: string }
  | { kind: StopSheetKind; stopId: string }
  | { kind: 'fuelStop'; placeId: string; dayIndex: number | null }
  | { kind: 'addStop' | 'customLocation'; destination: StopDestination; position?: Coordinates };

/** The toast that confirms an edit and offers to undo it. */
export type EditConfirmation = { message: string; icon?: IconName };

export type EditActions = {
  /** Returns false when the edit was refused or awaits a subscription. */
  applyEdit: (edit: ItineraryEdit, confirmation?: EditConfirmation) => boolean;
  applyFix: (fix: WarningFix) => void;
  addDay: () => boolean;
  addStop: (place: PlaceSnapshot, destination: StopDestination) => boolean;
  moveStop: (stopId: string, destination: Required<StopDestination>) => void;
  moveStopByStep: (stopId: string, step: -1 | 1) => void;
  removeStop: (stopId: string) => void;
  undoEdit: () => void;
  redoEdit: () => void;
};

export type PageActions = EditActions & {
  openPlace: (placeId: string) => void;
  openRouteMap: (dayIndex: number | null) => void;
  openSettings: () => void;
  exportItinerary: () => void;
  saveItinerary: () => void;
  shareItinerary: () => void;
  duplicateItinerary: () => void;
  deleteItinerary: () => void;
  replanItinerary: () => void;
  goBack: () => void;
};

/** Keeps its identity for the life of the page, so that memoised rows can take it as a prop. */
export type EditorActions = PageActions & {
  openSheet: (sheet: EditorSheet) => void;
  closeSheet: () => void;
  closeAndEdit: (edit: ItineraryEdit, confirmation?: EditConfirmation) => void;
  /** Null selects all days. */
  selectDay: (dayIndex: number | null) => void;
  /** Makes the next tap on the map add a custom location at `destination`. */
  startPinDrop: (destination: StopDestination) => void;
  endPinDrop: () => void;
};
