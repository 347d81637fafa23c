export type Units = 'metric' | 'imperial';

export const KM_PER_MILE = 1.609344;

const numberFormat = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 1 });

/** Returns "1,240 km" or "771 mi", with one decimal below 1 so that a short leg is not "0 km". */
export function formatDistance(distanceKm: number, units: Units): string {
  const distance = units === 'metric' ? distanceKm : distanceKm / KM_PER_MILE;
  return `${numberFormat.format(distance < 1 ? distance : Math.round(distance))} ${units === 'metric' ? 'km' : 'mi'}`;
}

/** Returns "54 min", "2 h" or "5 h 36 min". */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "1 stop" or "11 stops". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
