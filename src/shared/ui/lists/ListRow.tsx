import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TitleBlock } from '../primitives/TitleBlock';
import { Touchable } from '../primitives/Touchable';
import { useHasLargeText } from '../theme/use-has-large-text';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Shown below the subtitle. */
  badge?: ReactNode;
  icon?: IconName;
  value?: string;
  /** Replaces the chevron of a pressable row. Null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button with a check mark. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  badge,
  icon,
  value,
  trailing,
  onPress,
  isSelected,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const color = isDestructive ? 'error' : 'text';
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined && !isRadio && !isDestructive;
  const className = `min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 ${isDisabled ? 'opacity-40' : ''}`;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'textSecondary'} />}
      <TitleBlock title={title} subtitle={subtitle} weight="medium" color={color}>
        {value !== undefined && hasLargeText && <Text color="textSecondary">{value}</Text>}
        {badge && <View className="flex-row pt-0.5">{badge}</View>}
      </TitleBlock>
      {value !== undefined && !hasLargeText && (
        <Text color="textSecondary" numberOfLines={2} className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {trailing}
      {isSelected && <Icon name="check" color="accent" />}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={className}
    >
      {content}
    </Touchable>
  );
}
