import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RouteWarning } from '@/entities/itinerary';
import { Chip, useHasLargeText, useTheme } from '@/shared/ui';

import type { EditorActions } from '../model/editor-actions';
import type { ReplanState } from '../model/use-replan';

type MapActionsProps = {
  warnings: RouteWarning[];
  replanState: ReplanState;
  isDraft: boolean;
  actions: EditorActions;
};

export function MapActions({
  warnings,
  replanState,
  isDraft,
  actions,
}: MapActionsProps): ReactNode {
  const { colors } = useTheme();
  const hasDanger = warnings.some(({ severity }) => severity === 'danger');
  // With large text, three chips fit on one line only without their decorative icons.
  const hasIcons = !useHasLargeText();
  return (
    <View
      className="flex-row flex-wrap justify-center gap-1.5"
      style={{ pointerEvents: 'box-none' }}
    >
      {(replanState.isUnedited || replanState.isPending) && (
        <Chip
          isFloating
          icon={hasIcons ? 'shuffle-variant' : undefined}
          label={replanState.isPending ? 'Planning…' : 'Try another'}
          aria-busy={replanState.isPending}
          onPress={actions.replanItinerary}
        />
      )}
      {warnings.length > 0 && (
        <Chip
          isFloating
          icon={hasDanger ? 'alert' : 'alert-outline'}
          iconTint={hasDanger ? colors.error : undefined}
          label={`${warnings.length} to check`}
          onPress={() => actions.openSheet({ kind: 'warnings' })}
        />
      )}
      {isDraft && (
        <Chip
          isFloating
          icon={hasIcons ? 'bookmark-outline' : undefined}
          label="Save"
          onPress={actions.saveItinerary}
        />
      )}
    </View>
  );
}
