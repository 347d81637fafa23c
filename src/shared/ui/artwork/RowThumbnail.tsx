import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../theme/use-has-large-text';
import { Thumbnail } from './Thumbnail';

/** The start of a row. Large text needs its width, so an empty view then keeps only the row's gap. */
export function RowThumbnail(props: ComponentProps<typeof Thumbnail>): ReactNode {
  return useHasLargeText() ? <View className="-ml-1" /> : <Thumbnail {...props} />;
}
