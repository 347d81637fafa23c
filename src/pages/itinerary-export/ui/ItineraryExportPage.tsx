import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useItinerary, useTimeline, type Timeline } from '@/entities/itinerary';
import { useIsOffline } from '@/shared/api';
import { useUnits } from '@/shared/preferences';
import { MissingItineraryScreen } from '@/widgets/route-overview';

import { layOutImages } from '../lib/image-layout';
import { buildExportModel } from '../model/build-export-model';
import { DEFAULT_CONTENT_OPTIONS } from '../model/export-model';
import { useExportActions } from '../model/use-export-actions';
import { usePdfHtml } from '../model/use-pdf-html';
import type { ExportFormat } from './ExportActionBar';
import { ItineraryExportScreen } from './ItineraryExportScreen';
import { NothingToExportScreen } from './NothingToExportScreen';
import { OffscreenImage } from './OffscreenImage';

function TimelineExport({
  timeline,
  onBack,
}: {
  timeline: Timeline;
  onBack: () => void;
}): ReactNode {
  const units = useUnits();
  const isOffline = useIsOffline();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [options, setOptions] = useState(DEFAULT_CONTENT_OPTIONS);

  const model = useMemo(
    () => buildExportModel(timeline, { ...options, units }),
    [timeline, options, units],
  );
  const images = useMemo(() => layOutImages(model), [model]);
  const { pdf, retryBuild } = usePdfHtml(timeline.isRouting ? null : model);
  const { isLocked, runAction, runningAction, failedAction, captureRequest } = useExportActions(
    model,
    images,
    pdf,
  );

  return (
    <View className="flex-1">
      {captureRequest && <OffscreenImage {...captureRequest} cover={model.cover} images={images} />}
      <ItineraryExportScreen
        model={model}
        pdf={pdf}
        images={images}
        format={format}
        options={options}
        isRouting={timeline.isRouting}
        unroutedLegCount={timeline.unroutedLegCount}
        isOffline={isOffline}
        isLocked={isLocked}
        runningAction={runningAction}
        failedAction={failedAction}
        onFormatChange={setFormat}
        onOptionsChange={setOptions}
        onAction={runAction}
        onRetryBuild={retryBuild}
        onBack={onBack}
      />
    </View>
  );
}

export function ItineraryExportPage({
  route,
}: StaticScreenProps<{ itineraryId: string }>): ReactNode {
  const navigation = useNavigation();
  const timeline = useTimeline(useItinerary(route.params.itineraryId));
  if (!timeline) return <MissingItineraryScreen onBack={navigation.goBack} />;
  if (timeline.stops.length === 0) return <NothingToExportScreen onBack={navigation.goBack} />;
  return <TimelineExport timeline={timeline} onBack={navigation.goBack} />;
}
