import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/shared/theme';
import { Button, Icon, Text, Touchable, useHasLargeText } from '@/shared/ui';

export function SearchBar({
  onSearch,
  onAskGuide,
}: {
  onSearch: () => void;
  onAskGuide: () => void;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      className="flex-row items-center rounded-full border border-border bg-surface pr-[7px]"
      style={SHADOWS.card}
    >
      <Touchable
        aria-label="Search places"
        onPress={onSearch}
        className="min-h-[50px] flex-1 flex-row items-center gap-2 pl-4"
      >
        <Icon name="magnify" size={22} />
        <Text
          variant="card"
          weight="regular"
          color="textSecondary"
          numberOfLines={1}
          className="flex-1"
        >
          {hasLargeText ? 'Search' : 'Camps, tracks, towns'}
        </Text>
      </Touchable>
      <Button
        label="Ask guide"
        icon="creation-outline"
        variant="tonal"
        size="small"
        onPress={onAskGuide}
      />
    </View>
  );
}
