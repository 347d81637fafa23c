import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RouteWarning, WarningFix } from '@/entities/itinerary';
import type { ColorName } from '@/shared/theme';
import { Button, Icon, Text, useHasLargeText, type IconName } from '@/shared/ui';

import { WarningSourceLink } from './WarningSourceLink';

const WARNING_ICONS: Record<RouteWarning['kind'], IconName> = {
  lateArrival: 'weather-sunset-down',
  longDay: 'steering',
  fuelStopNeeded: 'gas-station-outline',
  noFuel: 'gas-station-off-outline',
  fuelUnknown: 'gas-station-outline',
  closure: 'boom-gate-outline',
  permit: 'file-document-outline',
  ferry: 'ferry',
  offRoad: 'walk',
  noRoute: 'map-marker-question-outline',
};

const SEVERITY_STYLES: Record<RouteWarning['severity'], { color: ColorName; background: string }> =
  {
    info: { color: 'textSecondary', background: 'bg-surfaceVariant' },
    caution: { color: 'warning', background: 'bg-warningContainer' },
    danger: { color: 'error', background: 'bg-errorContainer' },
  };

type WarningStripProps = {
  warning: RouteWarning;
  /** Without it, the warning has no fix button. */
  onFix?: (fix: WarningFix) => void;
  className?: string;
};

export function WarningStrip({ warning, onFix, className = '' }: WarningStripProps): ReactNode {
  const { kind, severity, title, detail, fix, source } = warning;
  const { color, background } = SEVERITY_STYLES[severity];
  const basis = useHasLargeText() ? 'basis-full' : 'basis-[152px]';
  return (
    <View
      className={`min-h-[54px] flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1.5 py-[9px] pl-3 pr-2 ${background} ${className}`}
    >
      <View className={`grow flex-row items-center gap-2 ${basis}`}>
        <Icon name={WARNING_ICONS[kind]} size={20} color={color} />
        <View className="shrink">
          <Text variant="label" weight="semibold" color={severity === 'info' ? 'text' : color}>
            {title}
          </Text>
          <Text variant="caption" color={color}>
            {detail}
          </Text>
          {source && <WarningSourceLink source={source} color={color} />}
        </View>
      </View>
      {fix && onFix && (
        <Button label={fix.label} variant="outline" size="small" onPress={() => onFix(fix)} />
      )}
    </View>
  );
}
