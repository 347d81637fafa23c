import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { FontScaleLimit } from '../theme/FontScaleLimit';

type HeaderProps = { title: string; onBack?: () => void; trailing?: ReactNode };

/** A back button and title, or without `onBack` the large title of a tab. */
export function Header({ title, onBack, trailing }: HeaderProps): ReactNode {
  return (
    <View className={`min-h-14 flex-row items-center gap-1 pr-4 ${onBack ? 'pl-1' : 'pl-4'}`}>
      {onBack && <IconButton icon="chevron-left" label="Back" size={46} onPress={onBack} />}
      <FontScaleLimit>
        <Text
          role="heading"
          variant={onBack ? 'title' : 'display'}
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </Text>
        {trailing}
      </FontScaleLimit>
    </View>
  );
}
