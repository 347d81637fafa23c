import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  useIsDraft,
  useItinerary,
  useTimeline,
  useUndoState,
  type Timeline,
} from '@/entities/itinerary';
import { useIsOffline } from '@/shared/api';
import { MissingItineraryScreen } from '@/widgets/route-overview';

import { usePageActions } from '../model/use-page-actions';
import { useReplan } from '../model/use-replan';
import { ItineraryEditorScreen } from './ItineraryEditorScreen';

type ItineraryEditorParams = {
  itineraryId: string;
  /** True when the itinerary was created just before this screen opened. */
  isNew?: boolean;
};

function ConnectedEditor({ timeline, isNew }: { timeline: Timeline; isNew: boolean }): ReactNode {
  const { itinerary } = timeline;
  const { replanState, replanItinerary } = useReplan(itinerary, isNew);
  const actions = usePageActions(itinerary, replanItinerary);
  const undoState = useUndoState(itinerary.id);
  const isDraft = useIsDraft(itinerary.id);
  const isOffline = useIsOffline();
  return (
    <ItineraryEditorScreen
      timeline={timeline}
      undoState={undoState}
      replanState={replanState}
      isDraft={isDraft}
      isOffline={isOffline}
      actions={actions}
    />
  );
}

export function ItineraryEditorPage({
  route,
}: StaticScreenProps<ItineraryEditorParams>): ReactNode {
  const { itineraryId, isNew } = route.params;
  const navigation = useNavigation();
  const timeline = useTimeline(useItinerary(itineraryId));
  if (!timeline) return <MissingItineraryScreen onBack={navigation.goBack} />;
  return <ConnectedEditor key={itineraryId} timeline={timeline} isNew={isNew === true} />;
}
