import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  formatTotals,
  type RouteTotals,
  type Timeline,
  type UndoState,
} from '@/entities/itinerary';
import { joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { Icon, IconButton, Text, Touchable, useHasLargeText } from '@/shared/ui';
import { RouteSummaryBar, summariseSurface } from '@/widgets/route-overview';

import type { EditorActions } from '../model/editor-actions';
import { RemoveTarget } from './RemoveTarget';

type EditorHeaderProps = {
  timeline: Timeline;
  undoState: UndoState;
  /** Replaces the summary bar with one line of text. */
  isCompact: boolean;
  actions: EditorActions;
  onOpenRouteMap: () => void;
};

function SummaryLine({ totals, onPress }: { totals: RouteTotals; onPress: () => void }): ReactNode {
  const units = useUnits();
  const showsSurface = !useHasLargeText() && !totals.isApproximate && totals.distanceKm > 0;
  const summary = joinDetails(
    formatTotals(totals, units),
    showsSurface && summariseSurface(totals, units),
  );
  return (
    <Touchable
      aria-label={`Route summary: ${summary}`}
      accessibilityHint="Opens the route map"
      hitSlop={{ bottom: 15 }}
      className="flex-row items-center border-b border-border pb-2.5"
      onPress={() => onPress()}
    >
      <Text variant="label" color="textSecondary" numberOfLines={2} className="shrink">
        {summary}
      </Text>
      <Icon name="chevron-right" size={17} color="textSecondary" />
    </Touchable>
  );
}

export function EditorHeader({
  timeline,
  undoState,
  isCompact,
  actions,
  onOpenRouteMap,
}: EditorHeaderProps): ReactNode {
  const { itinerary, totals, isRouting } = timeline;
  return (
    <View className={`px-4 ${isCompact ? '' : 'pb-1.5'}`}>
      <View className="flex-row items-center gap-1">
        <Touchable
          accessibilityHint="Renames the trip"
          className="min-h-11 flex-1 justify-center"
          onPress={() => actions.openSheet({ kind: 'title' })}
        >
          <Text role="heading" variant="title" numberOfLines={1}>
            {itinerary.title}
          </Text>
        </Touchable>
        {/* Redo appears on the left, so that Undo stays under the finger for repeated taps. */}
        {undoState.canRedo && (
          <IconButton
            icon="redo-variant"
            label="Redo"
            variant="tonal"
            size={36}
            onPress={actions.redoEdit}
          />
        )}
        {(undoState.canUndo || undoState.canRedo) && (
          <IconButton
            icon="undo-variant"
            label="Undo last change"
            variant="tonal"
            size={36}
            className="ml-1"
            isDisabled={!undoState.canUndo}
            onPress={actions.undoEdit}
          />
        )}
        <IconButton
          icon="dots-horizontal"
          label="Trip options"
          className="-mr-2"
          onPress={() => actions.openSheet({ kind: 'options' })}
        />
      </View>
      {isCompact ? (
        <SummaryLine totals={totals} onPress={onOpenRouteMap} />
      ) : (
        <RouteSummaryBar totals={totals} isRouting={isRouting} onPress={onOpenRouteMap} />
      )}
      <RemoveTarget />
    </View>
  );
}
