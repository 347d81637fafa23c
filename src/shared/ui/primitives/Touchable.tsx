import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A Pressable with the button role and pressed feedback. */
export function Touchable({ className = '', ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
