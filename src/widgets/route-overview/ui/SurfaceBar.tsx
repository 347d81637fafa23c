import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/shared/ui';

import type { SurfaceShare } from '../model/surfaces';

type SurfaceBarProps = { shares: SurfaceShare[]; height?: number; className?: string };

export function SurfaceBar({ shares, height = 4, className = '' }: SurfaceBarProps): ReactNode {
  const { colors } = useTheme();
  const totalKm = shares.reduce((sum, share) => sum + share.distanceKm, 0);
  return (
    <View aria-hidden className={`flex-row gap-0.5 ${className}`} style={{ height }}>
      {shares.map(({ label, distanceKm, color, isDashed }) => (
        <View
          key={label}
          className="min-w-1 overflow-hidden rounded-full"
          style={{
            flex: (100 * distanceKm) / totalKm,
            backgroundColor: isDashed ? undefined : colors[color],
          }}
        >
          {isDashed && (
            <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
              <Line
                x2="100%"
                y1={height / 2}
                y2={height / 2}
                stroke={colors[color]}
                strokeWidth={height}
                strokeDasharray={[height, height / 2]}
              />
            </Svg>
          )}
        </View>
      ))}
    </View>
  );
}
