import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit } from '../theme/FontScaleLimit';
import { useBottomInset } from './use-bottom-inset';

/** The row of buttons at the bottom of a screen, under an optional `caption`. */
export function ActionBar({
  caption,
  children,
}: PropsWithChildren<{ caption?: ReactNode }>): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <View
      className="gap-2.5 border-t border-border bg-background px-4 pt-3"
      style={{ paddingBottom }}
    >
      <FontScaleLimit>
        {caption}
        <View className="flex-row gap-2.5">{children}</View>
      </FontScaleLimit>
    </View>
  );
}
