import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '@/shared/lib';

import { useIsDragging } from '../../model/drag-store';

/** The time that the action bar takes to return and shorten the list again. */
const REMOVAL_DELAY_MS = 300;

/**
 * Lengthens the list's content while a drag hides the action bar. Without it, a list that is
 * scrolled to its end would move under the finger to fill the freed space.
 */
export function DragSpacer(): ReactNode {
  const isDragging = useIsDragging();
  const wasDragging = useDebouncedValue(isDragging, REMOVAL_DELAY_MS);
  return (isDragging || wasDragging) && <View className="h-28" />;
}
