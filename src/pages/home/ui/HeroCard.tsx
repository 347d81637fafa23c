import type { ReactNode } from 'react';

import type { Cover } from '@/shared/artwork';
import { Badge, Icon, ThemeScope, TitledCover, Touchable } from '@/shared/ui';

type HeroCardProps = {
  cover: Cover;
  title: string;
  subtitle: string;
  badge?: string;
  onPress: () => void;
};

export function HeroCard({ badge, onPress, ...props }: HeroCardProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <TitledCover
        {...props}
        className="rounded-[20px]"
        badge={badge !== undefined && <Badge label={badge} tone="surface" size="large" />}
        trailing={
          <ThemeScope
            colorScheme="light"
            className="h-9 w-9 items-center justify-center rounded-full bg-onArtwork"
          >
            <Icon name="arrow-right" />
          </ThemeScope>
        }
      />
    </Touchable>
  );
}
