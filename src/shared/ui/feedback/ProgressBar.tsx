import type { ReactNode } from 'react';
import { View } from 'react-native';

type ProgressBarProps = {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  className?: string;
};

export function ProgressBar({ label, fraction, className = '' }: ProgressBarProps): ReactNode {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}
    >
      <View className="h-full min-w-3 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
