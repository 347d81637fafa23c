import type { PropsWithChildren, ReactNode } from 'react';

import { chooseCoverArt, formatItinerarySize, type Itinerary } from '@/entities/itinerary';
import { RowThumbnail, TitleBlock, Touchable } from '@/shared/ui';

type ItineraryOptionProps = PropsWithChildren<{ itinerary: Itinerary; onPress: () => void }>;

/** A pressable row for an itinerary. `children` trail the title. */
export function ItineraryOption({ itinerary, onPress, children }: ItineraryOptionProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-2.5 pl-2.5 pr-4">
      <RowThumbnail {...chooseCoverArt(itinerary)} size={48} />
      <TitleBlock
        title={itinerary.title}
        subtitle={formatItinerarySize(itinerary)}
        numberOfLines={2}
      />
      {children}
    </Touchable>
  );
}
