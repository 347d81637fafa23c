import { keepPreviousData } from '@tanstack/react-query';

import { toSearchQuery } from '@/entities/place';
import { useListPlacePins, type ListPlacePinsParams, type PlacePins } from '@/shared/api';
import { useDebouncedValue } from '@/shared/lib';

// Longer than the list's debounce, so that the map does not jump with every letter.
const PINS_DEBOUNCE_MS = 400;

export function usePlacePins(params: ListPlacePinsParams): {
  pins: PlacePins | undefined;
  refetchPins: () => void;
} {
  const q = useDebouncedValue(toSearchQuery(params.q), PINS_DEBOUNCE_MS);
  const query = useListPlacePins(
    { ...params, q },
    { query: { placeholderData: keepPreviousData } },
  );
  return { pins: query.data, refetchPins: () => void query.refetch() };
}
