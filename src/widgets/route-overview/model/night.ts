import type { TimelineDay, ZonedTime } from '@/entities/itinerary';

export type Night = { number: number; stopName: string; sunrise: ZonedTime | null };

export function getNight(timelineDay: TimelineDay | undefined): Night | null {
  if (!timelineDay?.overnightStop) return null;
  const { day, overnightStop, nextSunrise } = timelineDay;
  return { number: day.index + 1, stopName: overnightStop.name, sunrise: nextSunrise };
}
