import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorLine } from '@/entities/community';
import {
  buildMapOverlay,
  formatDateRange,
  formatItinerarySize,
  type Itinerary,
  type Timeline,
} from '@/entities/itinerary';
import { apiSchemas, toApiError, type Author } from '@/shared/api';
import { formatCount, joinDetails } from '@/shared/lib';
import { MapView } from '@/shared/map';
import {
  ActionBar,
  Button,
  Card,
  Header,
  Notice,
  Screen,
  SectionHeader,
  Text,
  TextField,
} from '@/shared/ui';
import { ItineraryOutline } from '@/widgets/route-overview';

import {
  countUnlistedPlaces,
  MIN_SHARED_STOP_COUNT,
  type ShareOptions,
} from '../model/share-options';
import { PrivacyOptions } from './PrivacyOptions';

const MAX_SUMMARY_LENGTH = apiSchemas.shareItineraryBodySummaryMax;

type ShareItineraryScreenProps = {
  original: Itinerary;
  /** The public copy of `original`, as the server built it. */
  preview: Timeline;
  /** True while `preview` still reflects earlier options. */
  isPreviewStale: boolean;
  author: Author;
  options: ShareOptions;
  summary: string;
  isSharing: boolean;
  error: Error | null;
  onOptionsChange: (options: ShareOptions) => void;
  onSummaryChange: (summary: string) => void;
  onShare: () => void;
  /** Set when `original` is already shared. */
  onUnshare?: () => void;
  onPlacePress: (placeId: string) => void;
  onBack: () => void;
};

function PreviewCard({ preview, author, summary }: ShareItineraryScreenProps): ReactNode {
  const overlay = useMemo(() => buildMapOverlay(preview), [preview]);
  const { itinerary } = preview;
  return (
    <Card>
      <MapView
        isInteractive={false}
        overlay={overlay}
        accessibilityLabel="Map of the shared route"
        className="h-44 rounded-t-[15px]"
      />
      <View className="gap-2.5 p-3.5">
        <View>
          <Text variant="title">{itinerary.title}</Text>
          <Text variant="label" color="textSecondary">
            {joinDetails(formatItinerarySize(itinerary), formatDateRange(itinerary))}
          </Text>
        </View>
        <AuthorLine author={author} />
        {summary.trim() !== '' && <Text>{summary.trim()}</Text>}
        {itinerary.notes !== '' && (
          <Notice tone="neutral" icon="note-text-outline" message={itinerary.notes} />
        )}
      </View>
    </Card>
  );
}

export function ShareItineraryScreen(props: ShareItineraryScreenProps): ReactNode {
  const { original, preview, summary, error, onUnshare } = props;
  const unlistedCount = countUnlistedPlaces(original, preview.itinerary);
  const hasEnoughStops = preview.stops.length >= MIN_SHARED_STOP_COUNT;
  const errorMessage = hasEnoughStops
    ? error && toApiError(error).message
    : 'A shared trip needs at least two public stops.';

  const form = (
    <View className="gap-4 pt-1">
      <TextField
        multiline
        label="Summary (optional)"
        placeholder="What makes it good, and what rig it needs"
        characterLimit={MAX_SUMMARY_LENGTH}
        value={summary}
        onChangeText={props.onSummaryChange}
      />
      <PrivacyOptions
        itinerary={original}
        options={props.options}
        onChange={props.onOptionsChange}
      />
      <View className="gap-1 pt-1">
        <SectionHeader title="What others will see" />
        <Text variant="label" color="textSecondary">
          Everything below. Later edits stay private until you update it.
        </Text>
      </View>
      {unlistedCount > 0 && (
        <Notice
          message={`Left out ${formatCount(unlistedCount, 'place')} that Saltbush no longer lists.`}
        />
      )}
      <PreviewCard {...props} />
    </View>
  );
  return (
    <Screen>
      <Header title={onUnshare ? 'Update shared trip' : 'Share trip'} onBack={props.onBack} />
      <View className="flex-1">
        <ItineraryOutline timeline={preview} header={form} onPlacePress={props.onPlacePress} />
      </View>
      <ActionBar caption={errorMessage && <Notice tone="error" message={errorMessage} />}>
        {onUnshare && (
          <Button label="Stop sharing" variant="outline" className="flex-1" onPress={onUnshare} />
        )}
        <Button
          label={onUnshare ? 'Publish' : 'Share this trip'}
          className="flex-1"
          isLoading={props.isSharing || props.isPreviewStale}
          isDisabled={!hasEnoughStops || summary.length > MAX_SUMMARY_LENGTH}
          onPress={props.onShare}
        />
      </ActionBar>
    </Screen>
  );
}
