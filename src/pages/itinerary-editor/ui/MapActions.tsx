import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/shared/theme';
import { Button, Chip, Icon, Text } from '@/shared/ui';

import type { EditorActions } from '../model/editor-actions';
import type { ReplanState } from '../model/use-replan';

type MapActionsProps = {
  warningCount: number;
  replanState: ReplanState;
  isDraft: boolean;
  actions: EditorActions;
};

export function MapActions({
  warningCount,
  replanState,
  isDraft,
  actions,
}: MapActionsProps): ReactNode {
  return (
    <View
      className="flex-row flex-wrap justify-center gap-1.5"
      style={{ pointerEvents: 'box-none' }}
    >
      {(replanState.isUnedited || replanState.isPending) && (
        <Chip
          isFloating
          icon="shuffle-variant"
          label={replanState.isPending ? 'Planning…' : 'Try another'}
          aria-busy={replanState.isPending}
          onPress={actions.replanItinerary}
        />
      )}
      {warningCount > 0 && (
        <Chip
          isFloating
          icon="alert-outline"
          label={`${warningCount} to check`}
          onPress={() => actions.openSheet({ kind: 'warnings' })}
        />
      )}
      {isDraft && (
        <Chip isFloating icon="bookmark-outline" label="Save" onPress={actions.saveItinerary} />
      )}
    </View>
  );
}

export function PinDropPrompt({ onCancel }: { onCancel: () => void }): ReactNode {
  return (
    <View
      role="status"
      className="flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-3.5"
      style={SHADOWS.floating}
    >
      <Icon name="map-marker-plus-outline" color="accent" />
      <Text weight="medium" className="shrink">
        Tap the map to drop a pin
      </Text>
      <Button label="Cancel" variant="text" size="medium" onPress={onCancel} />
    </View>
  );
}
