import type { ReactNode } from 'react';

import { ListGroup } from '../lists/ListGroup';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Sheet } from './Sheet';

type MenuSheetProps = {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  items: (ListRowProps & { onPress: () => void })[];
  onClose: () => void;
};

/** A sheet of actions. Choosing one closes the sheet and then runs it. */
export function MenuSheet({ items, ...props }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...props}>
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
