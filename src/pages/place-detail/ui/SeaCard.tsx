import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { ZonedTime } from '@/entities/itinerary';
import {
  formatCompassPoint,
  formatTemperature,
  formatWaveHeight,
  MISSING_VALUE,
  type SeaSnapshot,
  type SnapshotState,
} from '@/entities/weather';
import { useUnits } from '@/shared/preferences';
import { Button, Icon, Text, useHasLargeText } from '@/shared/ui';

import { Measurements } from './Measurements';
import { OpenMeteoCredit } from './OpenMeteoCredit';
import { SnapshotHeading } from './SnapshotHeading';

const TITLE = 'Sea conditions';

const MESSAGES_WITHOUT_DATA = {
  loading: 'Checking the swell…',
  current: 'No wave forecast covers this spot.',
  offline: 'Unavailable until you have a signal.',
  failed: 'Unavailable right now.',
};

type SeaCardProps = SnapshotState<SeaSnapshot> & {
  now: ZonedTime;
  isLocked: boolean;
  onUnlock: () => void;
};

function SeaIconRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-surface">
        <Icon name="waves" size={22} color="sea" />
      </View>
      {children}
    </View>
  );
}

function SeaMessage({ message, children }: PropsWithChildren<{ message: string }>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <>
      <SeaIconRow>
        <View className="flex-1">
          <Text role="heading" variant="card">
            {TITLE}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
        {!hasLargeText && children}
      </SeaIconRow>
      {hasLargeText && children}
    </>
  );
}

function SeaContent({ snapshot, isLocked, onUnlock, ...props }: SeaCardProps): ReactNode {
  const units = useUnits();
  if (isLocked) {
    return (
      <SeaMessage message="Live wave height with Basic">
        <Button
          label="Unlock"
          icon="lock-outline"
          variant="outline"
          size="small"
          onPress={onUnlock}
        />
      </SeaMessage>
    );
  }
  if (!snapshot || (snapshot.waveM === null && snapshot.waterTempC === null)) {
    return (
      <SeaMessage message={MESSAGES_WITHOUT_DATA[props.status]}>
        {props.status === 'failed' && (
          <Button
            label="Try again"
            variant="outline"
            size="small"
            onPress={props.refetchSnapshot}
          />
        )}
      </SeaMessage>
    );
  }

  const { waveM, swellM, wavePeriodS, waveDirectionDegrees, waterTempC, fetchedAt } = snapshot;
  const period = wavePeriodS === null ? MISSING_VALUE : `${Math.round(wavePeriodS)} s`;
  return (
    <>
      <SeaIconRow>
        <SnapshotHeading title={TITLE} fetchedAt={fetchedAt} {...props} />
      </SeaIconRow>
      <Measurements
        items={[
          { icon: 'waves-arrow-up', label: 'Waves', value: formatWaveHeight(waveM, units) },
          { icon: 'sine-wave', label: 'Swell', value: formatWaveHeight(swellM, units) },
          { icon: 'timer-outline', label: 'Period', value: period },
          { icon: 'thermometer', label: 'Water', value: formatTemperature(waterTempC, units) },
        ]}
      />
      {waveDirectionDegrees !== null && (
        <Text variant="label">{`Waves from the ${formatCompassPoint(waveDirectionDegrees)}`}</Text>
      )}
      <OpenMeteoCredit />
    </>
  );
}

export function SeaCard(props: SeaCardProps): ReactNode {
  return (
    <View role="region" aria-label={TITLE} className="gap-3 rounded-card bg-seaContainer p-3.5">
      <SeaContent {...props} />
    </View>
  );
}
