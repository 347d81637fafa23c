import { useState } from 'react';

import {
  getItinerary,
  MAX_NOTE_LENGTH,
  replaceWithPlan,
  setNotes,
  type Itinerary,
} from '@/entities/itinerary';
import { toApiError, useCreatePlan, type Plan, type PlanRequest } from '@/shared/api';
import { confirmAction, showToast } from '@/shared/ui';

import { createEditActions } from './edit-actions';

export type ReplanState = {
  /** True while the itinerary is as the planner left it, so that a new plan loses no edit. */
  isUnedited: boolean;
  isPending: boolean;
};

const SEED_MODULUS = 2 ** 31;
const PLANNED_FIELDS = ['days', 'title', 'notes'] as const;

function hasSamePlannedFields(itinerary: Itinerary, other: Itinerary | null): boolean {
  return PLANNED_FIELDS.every((field) => itinerary[field] === other?.[field]);
}

function confirmReplacement(): Promise<boolean> {
  return confirmAction({
    title: 'Try another route?',
    message: 'It replaces this trip’s name, days and stops, with any notes on them.',
    confirmLabel: 'Replace the route',
  });
}

/** Repeats an itinerary's plan request with the next seed. `isNew` says that it has had no edits. */
export function useReplan(
  itinerary: Itinerary,
  isNew: boolean,
): { replanState: ReplanState; replanItinerary: () => Promise<void> } {
  const [plannedVersion, setPlannedVersion] = useState(isNew ? itinerary : null);
  const isUnedited =
    itinerary.planRequest !== null && hasSamePlannedFields(itinerary, plannedVersion);
  const { mutate: requestPlan, isPending } = useCreatePlan();

  async function applyPlan(plan: Plan, request: PlanRequest): Promise<void> {
    const latest = getItinerary(itinerary.id);
    if (!latest) return;
    const isEditedSinceRequest = !hasSamePlannedFields(itinerary, latest);
    if (isEditedSinceRequest && !(await confirmReplacement())) return;
    // The previous plan's notes go with it. Notes that the user may have written stay.
    const keptNotes = latest.notes === plannedVersion?.notes ? '' : latest.notes;
    const newNotes = plan.notes.filter((note) => !keptNotes.includes(note));
    const notes = [keptNotes, ...newNotes].join('\n').trim().slice(0, MAX_NOTE_LENGTH);
    const isApplied = createEditActions(itinerary.id).applyEdit(
      (current) => setNotes(replaceWithPlan(current, plan, request), notes),
      { message: 'Here’s another trip', icon: 'shuffle-variant' },
    );
    if (isApplied && keptNotes === '') setPlannedVersion(getItinerary(itinerary.id));
  }

  async function replanItinerary(): Promise<void> {
    const { planRequest, roadPreference } = itinerary;
    if (!planRequest || isPending) return;
    if (!isUnedited && !(await confirmReplacement())) return;
    const seed = ((planRequest.seed ?? 0) + 1) % SEED_MODULUS;
    const startDate = itinerary.startDate ?? planRequest.startDate;
    requestPlan(
      { data: { ...planRequest, roadPreference, startDate, seed } },
      {
        onSuccess: (plan, { data: request }) => void applyPlan(plan, request),
        onError: (error) => showToast({ message: toApiError(error).message, isError: true }),
      },
    );
  }

  return { replanState: { isUnedited, isPending }, replanItinerary };
}
