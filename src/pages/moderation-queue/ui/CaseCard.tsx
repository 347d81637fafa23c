import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorLine, formatTimeAgo, REPORT_REASON_LABELS, StarRow } from '@/entities/community';
import type { CaseRead, DecisionRead, ModerationAction } from '@/shared/api';
import { formatCount, joinDetails } from '@/shared/lib';
import { Badge, Button, Card, Chip, Notice, Text } from '@/shared/ui';

import { ACTION_TEXTS } from '../config/decision-texts';
import { getCaseNoun } from '../lib/get-case-noun';
import { CasePlace } from './CasePlace';

const ACTIONS: ModerationAction[] = ['reject', 'hide', 'approve'];

export type CaseHandlers = {
  onDecide: (item: CaseRead, action: ModerationAction) => void;
  onOpenPlace: (placeId: string) => void;
  onOpenItinerary: (sharedItineraryId: string) => void;
};

type CaseCardProps = CaseHandlers & { item: CaseRead; isApproving: boolean };

function ContextLinks({ item, onOpenPlace, onOpenItinerary }: CaseCardProps): ReactNode {
  const { parentPlace, sharedItinerary, likelyDuplicate } = item;
  if (likelyDuplicate) {
    return (
      <Notice
        icon="content-duplicate"
        message={`May duplicate ${likelyDuplicate.name}`}
        action={{ label: 'View', onPress: () => onOpenPlace(likelyDuplicate.id) }}
      />
    );
  }
  const link = parentPlace ?? sharedItinerary;
  if (!link) return null;
  return (
    <Chip
      label={link.name}
      icon={parentPlace ? 'map-marker-outline' : 'map-marker-path'}
      trailingIcon="chevron-right"
      className="max-w-full self-start"
      onPress={() => (parentPlace ? onOpenPlace : onOpenItinerary)(link.id)}
    />
  );
}

function ReportList({ item }: { item: CaseRead }): ReactNode {
  return (
    <View className="gap-1 rounded-button bg-surfaceVariant px-3 py-2.5">
      <Text variant="label" weight="semibold">
        {formatCount(item.reportCount, 'report')}
      </Text>
      {item.reports.map(({ reason, details }, index) => (
        <Text key={index} variant="label" color="textSecondary">
          {joinDetails(REPORT_REASON_LABELS[reason], details && `“${details}”`)}
        </Text>
      ))}
    </View>
  );
}

function DecisionNotice({ action, moderator, note, createdAt }: DecisionRead): ReactNode {
  const { outcome, tone } = ACTION_TEXTS[action];
  return (
    <Notice
      tone={tone}
      icon="shield-account-outline"
      title={`${outcome} by ${moderator?.displayName ?? 'a former moderator'}`}
      message={joinDetails(dayjs(createdAt).format('D MMM YYYY, h:mm a'), note)}
    />
  );
}

export function CaseCard(props: CaseCardProps): ReactNode {
  const { item } = props;
  const isReported = item.reportCount > 0 || item.place?.source !== 'submission';
  const heading = isReported ? `Reported ${getCaseNoun(item)}` : 'Submitted spot';
  return (
    <Card role="article" aria-label={heading} className="gap-3 p-3.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge
          label={heading}
          icon={isReported ? 'flag-outline' : 'map-marker-plus-outline'}
          tone={isReported ? 'error' : 'overnight'}
        />
        {item.status === 'hidden' && <Badge label="Hidden" icon="eye-off-outline" />}
        <Text variant="caption" color="textSecondary" className="grow text-right">
          {formatTimeAgo(item.updatedAt)}
        </Text>
      </View>
      {item.place && <CasePlace place={item.place} />}
      {item.author && (
        <AuthorLine author={item.author} trailing={item.stars && <StarRow stars={item.stars} />} />
      )}
      {Boolean(item.text) && <Text>{item.text}</Text>}
      <ContextLinks {...props} />
      {item.reportCount > 0 && <ReportList item={item} />}
      {item.decision && <DecisionNotice {...item.decision} />}
      <View className="flex-row flex-wrap gap-2">
        {ACTIONS.filter((action) => action !== item.decision?.action).map((action) => (
          <Button
            key={action}
            label={ACTION_TEXTS[action].verb}
            variant={action === 'approve' && !item.decision ? 'primary' : 'outline'}
            size="medium"
            className="grow"
            isLoading={props.isApproving && action === 'approve'}
            onPress={() => props.onDecide(item, action)}
          />
        ))}
      </View>
    </Card>
  );
}
