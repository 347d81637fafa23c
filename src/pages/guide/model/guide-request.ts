import { apiSchemas, type CurrentProposal, type GuideRequest, type Proposal } from '@/shared/api';
import { getUsableRangeKm } from '@/shared/lib';
import type { Preferences } from '@/shared/preferences';

import type { ChatMessage } from './chat-store';

export const MAX_MESSAGE_LENGTH = apiSchemas.askGuideBodyMessagesItemTextMax;

/** Keeps only the fields that the server reads, since the upload may be on a weak signal. */
function toCurrentProposal({ days, settings }: Proposal): CurrentProposal {
  return {
    settings,
    days: days.map(({ stops, durationMin }) => ({
      durationMin,
      stops: stops.map(({ place, waypoint: { lat, lng } }) => ({
        place: { id: place.id },
        waypoint: { lat, lng },
      })),
    })),
  };
}

/** `revisedProposal` is the one whose Revise was pressed. It defaults to the latest proposal. */
export function buildGuideRequest(
  messages: ChatMessage[],
  revisedProposal: Proposal | null,
  { units, vehicle }: Preferences,
): GuideRequest {
  const proposal = revisedProposal ?? messages.findLast((message) => message.proposal)?.proposal;
  return {
    messages: messages
      .slice(-apiSchemas.askGuideBodyMessagesMax)
      .map(({ role, text }) => ({ role, text: text.slice(0, MAX_MESSAGE_LENGTH) })),
    currentProposal: proposal && toCurrentProposal(proposal),
    openQuestion: messages.findLast(({ role }) => role === 'guide')?.openQuestion,
    fuelRangeKm: getUsableRangeKm(vehicle),
    units,
  };
}
