import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { Input, type InputProps } from './Input';

type TextFieldProps = Omit<InputProps, 'maxLength'> & {
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing: the form must refuse it. */
  characterLimit?: number;
};

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  className = '',
  ...props
}: TextFieldProps): ReactNode {
  const excessCount = props.value.length - (characterLimit ?? Infinity);
  const errorMessage = error ?? (excessCount > 0 ? `Too long by ${excessCount}.` : null);
  const footerColor = errorMessage ? 'error' : 'textSecondary';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      <Input
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-button border bg-surface px-3.5 py-3 ${props.multiline ? 'max-h-48 min-h-24' : 'min-h-12'} ${errorMessage ? 'border-error focus:border-error' : 'border-outline focus:border-text'}`}
        {...props}
      />
      {Boolean(errorMessage || hint || characterLimit) && (
        <View className="flex-row gap-3">
          <Text
            variant="caption"
            color={footerColor}
            role={errorMessage ? 'alert' : undefined}
            className="flex-1"
          >
            {errorMessage || hint}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              color={footerColor}
            >{`${props.value.length}/${characterLimit}`}</Text>
          )}
        </View>
      )}
    </View>
  );
}
