import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Touchable } from '@/shared/ui';

import type { StopDetails } from '../model/stop-details';
import { LegSummary } from './LegSummary';
import { Rail } from './Rail';
import { StopNumber } from './StopNumber';
import { StopSummary } from './StopSummary';
import { TargetWarnings } from './TargetWarnings';

type OutlineStopProps = { details: StopDetails; onPlacePress: (placeId: string) => void };

export function OutlineStop({ details, onPlacePress }: OutlineStopProps): ReactNode {
  const { number, leg, warnings, isLastOfDay } = details;
  const { placeId } = details.stop;
  return (
    <View>
      {leg && (
        <View className="ml-[11px] border-l-2 border-border pl-[21px]">
          <LegSummary leg={leg} />
          <TargetWarnings target="leg" warnings={warnings} />
        </View>
      )}
      <View className="flex-row gap-2.5">
        <Rail hasLineAbove={leg !== null} hasLineBelow={!isLastOfDay}>
          <StopNumber number={number} />
        </Rail>
        <Card className="flex-1">
          <Touchable
            disabled={placeId === null}
            className="p-2"
            onPress={() => placeId && onPlacePress(placeId)}
          >
            <StopSummary details={details} />
          </Touchable>
          <TargetWarnings target="stop" warnings={warnings} />
        </Card>
      </View>
    </View>
  );
}
