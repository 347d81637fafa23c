import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';

/** A card of rows separated by dividers, under an optional heading. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text
          role="heading"
          variant="label"
          weight="semibold"
          color="textSecondary"
          className="px-1"
        >
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
