import { createItineraryFromPlan, type Itinerary } from '@/entities/itinerary';
import type { Proposal } from '@/shared/api';

export function createProposalItinerary(proposal: Proposal): Itinerary {
  const { request, isStartDateExact } = proposal.settings;
  const startDate = isStartDateExact ? (request.startDate ?? null) : null;
  const fields = { planRequest: request, startDate, notes: proposal.notes.join('\n') };
  return createItineraryFromPlan(proposal, fields);
}
