import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/shared/theme';

import { Icon } from '../primitives/Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type SearchFieldProps = InputProps & {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
  isFloating?: boolean;
};

export function SearchField({
  label,
  trailing,
  isFloating = false,
  ...props
}: SearchFieldProps): ReactNode {
  return (
    <View
      className={`min-h-[50px] flex-row items-center gap-1 rounded-full border bg-surface pl-4 pr-1.5 ${isFloating ? 'border-floatingBorder' : 'border-outline'}`}
      style={isFloating && SHADOWS.floating}
    >
      <Icon name="magnify" size={22} />
      <Input
        role="searchbox"
        aria-label={label}
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-1"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={32}
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
