import type { ReactNode } from 'react';

import type { RouteWarning } from '@/entities/itinerary';
import type { ColorName } from '@/shared/theme';
import { openLink, Text, Touchable } from '@/shared/ui';

type WarningSourceLinkProps = { source: NonNullable<RouteWarning['source']>; color: ColorName };

export function WarningSourceLink({ source, color }: WarningSourceLinkProps): ReactNode {
  return (
    <Touchable role="link" hitSlop={12} className="pt-1" onPress={() => void openLink(source.url)}>
      <Text variant="caption" color={color}>
        Source:{' '}
        <Text variant="caption" weight="medium" color={color} className="underline">
          {source.name}
        </Text>
      </Text>
    </Touchable>
  );
}
