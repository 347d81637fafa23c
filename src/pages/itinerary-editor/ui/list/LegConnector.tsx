import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatSurface, formatTotals, type TimelineLeg } from '@/entities/itinerary';
import { useUnits } from '@/shared/preferences';
import { Icon, Touchable } from '@/shared/ui';
import { LegSummary, TargetWarnings } from '@/widgets/route-overview';

import type { EditorActions } from '../../model/editor-actions';
import type { StopRow } from '../../model/rows';

type LegConnectorProps = { row: StopRow; leg: TimelineLeg; actions: EditorActions };

export function LegConnector({ row, leg, actions }: LegConnectorProps): ReactNode {
  const units = useUnits();
  const { id: stopId, name } = row.stop;
  return (
    <View className="flex-row">
      <View className="absolute inset-y-0 left-[27px] w-0.5 bg-border" />
      <Touchable
        aria-label={`Add a stop before ${name}`}
        className="h-11 w-[50px] justify-center pl-[17px]"
        onPress={() => actions.openSheet({ kind: 'addStopBefore', stopId })}
      >
        <View className="h-[22px] w-[22px] items-center justify-center rounded-full border border-outline bg-background">
          <Icon name="plus" size={15} color="textSecondary" />
        </View>
      </Touchable>
      <View className="flex-1 pr-4">
        <Touchable
          aria-label={`Drive to ${name}: ${formatTotals(leg, units)}, ${formatSurface(leg, units)}`}
          className="min-h-11 justify-center"
          onPress={() => actions.openSheet({ kind: 'leg', stopId })}
        >
          <LegSummary leg={leg} />
        </Touchable>
        <TargetWarnings target="leg" warnings={row.warnings} onFix={actions.applyFix} />
      </View>
    </View>
  );
}
