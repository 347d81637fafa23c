import type { ChatMessage } from '../model/chat-store';

const MAX_REPORT_LENGTH = 10_000;

/** Returns a reply with its proposal and places as text, since the server keeps no copy of it. */
export function formatReportText({ text, proposal, places = [] }: ChatMessage): string {
  const dayLines = (proposal?.days ?? []).map(
    ({ stops }, index) => `Day ${index + 1}: ${stops.map(({ place }) => place.name).join(', ')}`,
  );
  const placeLines = places.map(({ place, reason }) => `${place.name}: ${reason}`);
  const lines = [text, ...dayLines, ...(proposal?.notes ?? []), ...placeLines];
  return lines.join('\n').slice(0, MAX_REPORT_LENGTH);
}
