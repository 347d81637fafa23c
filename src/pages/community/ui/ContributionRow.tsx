import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, Notice, RowThumbnail, TitleBlock, Touchable } from '@/shared/ui';

type ContributionRowProps = {
  title: string;
  details: string;
  thumbnail: ComponentProps<typeof RowThumbnail>;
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
      <RowThumbnail {...props.thumbnail} />
      <TitleBlock title={props.title} subtitle={props.details} numberOfLines={3}>
        <View className="items-start pt-0.5">
          <Badge {...props.badge} />
        </View>
      </TitleBlock>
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
