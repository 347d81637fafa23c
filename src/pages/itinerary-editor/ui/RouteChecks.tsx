import type { ReactNode } from 'react';

import { describeFuelPlan, type Timeline } from '@/entities/itinerary';
import { useUnits } from '@/shared/preferences';
import { ListGroup, ListRow } from '@/shared/ui';

import type { EditorActions } from '../model/editor-actions';

type RouteChecksProps = { timeline: Timeline; actions: EditorActions; title?: string };

/** The rows that open the warnings and the fuel plan. */
export function RouteChecks({ timeline, actions, title }: RouteChecksProps): ReactNode {
  const units = useUnits();
  return (
    <ListGroup title={title}>
      <ListRow
        icon="alert-outline"
        title="Things to check"
        value={timeline.warnings.length > 0 ? String(timeline.warnings.length) : undefined}
        onPress={() => actions.openSheet({ kind: 'warnings' })}
      />
      <ListRow
        icon="gas-station-outline"
        title="Fuel plan"
        value={describeFuelPlan(timeline.fuelPlan, units).title}
        onPress={() => actions.openSheet({ kind: 'fuelPlan' })}
      />
    </ListGroup>
  );
}
