import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Touchable } from '../primitives/Touchable';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control. Its Switch only displays `isOn`. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const indicator = (
    <View aria-hidden pointerEvents="none">
      <Switch value={isOn} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...props} trailing={indicator} />
    </Touchable>
  );
}
