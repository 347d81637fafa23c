import type { ReactNode } from 'react';

import { Stepper, type StepperProps } from '../controls/Stepper';
import { useHasLargeText } from '../theme/use-has-large-text';
import { ListRow, type ListRowProps } from './ListRow';

type StepperRowProps = StepperProps & Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>;

/** A row with a stepper at its end, or below its title with large text. */
export function StepperRow({ icon, title, subtitle, ...stepperProps }: StepperRowProps): ReactNode {
  const stepper = <Stepper {...stepperProps} />;
  const slotProps = useHasLargeText() ? { badge: stepper } : { trailing: stepper };
  return <ListRow icon={icon} title={title} subtitle={subtitle} {...slotProps} />;
}
