import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      trailing={
        // The native Switch does not translate `aria-label`.
        <Switch
          accessibilityLabel={props.title}
          hitSlop={12}
          value={isOn}
          onValueChange={onChange}
        />
      }
    />
  );
}
