import type { Category, PlaceRead, PlanRequest, RoadPreference, State } from '@/shared/api';

export type PlanForm = {
  states: State[];
  dayCount: number;
  startDate: string | null;
  start: PlaceRead | null;
  /** Ignored while `isLoop`. */
  finish: PlaceRead | null;
  isLoop: boolean;
  maxDailyDriveMin: number;
  categories: Category[];
  roadPreference: RoadPreference;
};

export function createPlanForm(states: State[], dayCount: number): PlanForm {
  return {
    states,
    dayCount,
    startDate: null,
    start: null,
    finish: null,
    isLoop: false,
    maxDailyDriveMin: 300,
    categories: [],
    roadPreference: 'any',
  };
}

export function buildPlanRequest({ start, finish, ...fields }: PlanForm): PlanRequest {
  return { ...fields, startPlaceId: start?.id, endPlaceId: fields.isLoop ? undefined : finish?.id };
}
