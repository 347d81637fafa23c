import type { PropsWithChildren, ReactNode } from 'react';

import { ListGroup } from '../lists/ListGroup';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Sheet } from './Sheet';

type MenuSheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  subtitle?: string;
  items: (ListRowProps & { onPress: () => void })[];
  onClose: () => void;
}>;

/** A sheet of actions, below `children`. Choosing one closes the sheet and then runs it. */
export function MenuSheet({ items, children, ...props }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...props}>
      {children}
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.title}
            trailing={null}
            {...item}
            onPress={() => {
              props.onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
