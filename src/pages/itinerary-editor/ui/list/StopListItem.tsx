import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Rail, StopNumber } from '@/widgets/route-overview';

import { getNumberAfterDrop, useDragStore } from '../../model/drag-store';
import { LegConnector } from './LegConnector';
import { StopCard, type StopCardProps } from './StopCard';

function PreviewedStopNumber({ number }: { number: number }): ReactNode {
  return <StopNumber number={useDragStore(({ drop }) => getNumberAfterDrop(number, drop))} />;
}

/** A stop under the leg that leads to it. Only the card is visible while it is dragged. */
export function StopListItem(props: StopCardProps): ReactNode {
  const { row, isDragged, actions } = props;
  const style = { opacity: isDragged ? 0 : 1 };
  return (
    <View>
      {row.leg && (
        <View style={style}>
          <LegConnector row={row} leg={row.leg} actions={actions} />
        </View>
      )}
      <View className="flex-row gap-2.5 px-4">
        <View className="flex-row" style={style}>
          <Rail hasLineAbove={row.leg !== null} hasLineBelow={!row.isLastOfDay}>
            <PreviewedStopNumber number={row.number} />
          </Rail>
        </View>
        <StopCard {...props} />
      </View>
    </View>
  );
}
