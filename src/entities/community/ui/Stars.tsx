import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/lib';
import { Icon, Touchable } from '@/shared/ui';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** Displays `stars`, rounded to the nearest half. */
export function StarRow({ stars, size = 15 }: { stars: number; size?: number }): ReactNode {
  const roundedStars = Math.round(stars * 2) / 2;
  return (
    <View accessible role="img" aria-label={formatCount(stars, 'star')} className="flex-row">
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value - roundedStars === 0.5 ? 'star-half-full' : 'star'}
          size={size}
          color={value - roundedStars < 1 ? 'text' : 'outline'}
        />
      ))}
    </View>
  );
}

type StarInputProps = { stars: number | null; onChange: (stars: number) => void };

export function StarInput({ stars, onChange }: StarInputProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Your rating" className="flex-row justify-center gap-1">
      {STAR_VALUES.map((value) => {
        const isFilled = value <= (stars ?? 0);
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={formatCount(value, 'star')}
            aria-checked={value === stars}
            onPress={() => onChange(value)}
            className="h-11 w-11 items-center justify-center"
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={34}
              color={isFilled ? 'accent' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
