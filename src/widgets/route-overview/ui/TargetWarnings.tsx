import type { ReactNode } from 'react';

import type { RouteWarning, WarningFix } from '@/entities/itinerary';

import { WarningStrip } from './WarningStrip';

type TargetWarningsProps = {
  target: RouteWarning['target'];
  warnings: RouteWarning[];
  onFix?: (fix: WarningFix) => void;
};

/** Lists the `warnings` that have `target`. A stop's are shaped to end its card. */
export function TargetWarnings({ target, warnings, onFix }: TargetWarningsProps): ReactNode {
  const targetWarnings = warnings.filter((warning) => warning.target === target);
  return targetWarnings.map((warning) => {
    const cardClassName = warning === targetWarnings.at(-1) ? 'rounded-b-[15px]' : 'mb-px';
    return (
      <WarningStrip
        key={warning.id}
        warning={warning}
        onFix={onFix}
        className={target === 'stop' ? cardClassName : 'mb-2 rounded-button'}
      />
    );
  });
}
