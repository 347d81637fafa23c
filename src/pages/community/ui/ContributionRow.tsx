import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, Notice, Text, Thumbnail, Touchable } from '@/shared/ui';

type ContributionRowProps = {
  title: string;
  details: string;
  thumbnail: ComponentProps<typeof Thumbnail>;
  badge: ComponentProps<typeof Badge>;
  moderatorNote?: string;
  trailing: ReactNode;
  onPress?: () => void;
};

export function ContributionRow({
  moderatorNote = '',
  onPress,
  ...props
}: ContributionRowProps): ReactNode {
  const className = 'flex-1 flex-row items-center gap-3';
  const content = (
    <>
      <Thumbnail {...props.thumbnail} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="card" numberOfLines={2}>
          {props.title}
        </Text>
        <Text variant="label" color="textSecondary">
          {props.details}
        </Text>
        <Badge {...props.badge} />
      </View>
    </>
  );
  return (
    <Card className="gap-2 p-2">
      <View className="flex-row items-center">
        {onPress ? (
          <Touchable onPress={() => onPress()} className={className}>
            {content}
          </Touchable>
        ) : (
          <View className={className}>{content}</View>
        )}
        {props.trailing}
      </View>
      {moderatorNote !== '' && (
        <Notice
          tone="neutral"
          icon="shield-account-outline"
          title="From the moderator"
          message={moderatorNote}
        />
      )}
    </Card>
  );
}
