import { useMemo, useState, type ReactNode } from 'react';

import type { Timeline } from '@/entities/itinerary';
import { layOutImages } from '@/pages/itinerary-export/lib/image-layout';
import { buildExportModel } from '@/pages/itinerary-export/model/build-export-model';
import { DEFAULT_CONTENT_OPTIONS } from '@/pages/itinerary-export/model/export-model';
import { usePdfHtml } from '@/pages/itinerary-export/model/use-pdf-html';
import { ExportOptionsSheet } from '@/pages/itinerary-export/ui/ExportOptionsSheet';
import {
  ItineraryExportScreen,
  type ItineraryExportScreenProps,
} from '@/pages/itinerary-export/ui/ItineraryExportScreen';
import { NothingToExportScreen } from '@/pages/itinerary-export/ui/NothingToExportScreen';

import { buildLongItinerary, buildSampleTimeline, ITINERARIES } from '../fixtures/itineraries';
import { ignoreEvent, type GalleryStates } from '../gallery-state';

const TIMELINE_BUILDERS = {
  routed: () => buildSampleTimeline(ITINERARIES.barrington),
  unrouted: () => buildSampleTimeline(ITINERARIES.barrington, { getLeg: () => undefined }),
  longNames: () => buildSampleTimeline(ITINERARIES.longNames),
  long: () => buildSampleTimeline(buildLongItinerary(14, 4)),
} satisfies Record<string, () => Timeline>;

type SampleProps = Partial<ItineraryExportScreenProps> & {
  sample?: keyof typeof TIMELINE_BUILDERS;
};

function Sample({
  sample = 'routed',
  format: initialFormat = 'pdf',
  ...props
}: SampleProps): ReactNode {
  const [timeline] = useState(TIMELINE_BUILDERS[sample]);
  const [format, setFormat] = useState(initialFormat);
  const [options, setOptions] = useState(DEFAULT_CONTENT_OPTIONS);
  const model = useMemo(
    () => buildExportModel(timeline, { ...options, units: 'metric' }),
    [timeline, options],
  );
  const { pdf } = usePdfHtml(model);
  return (
    <ItineraryExportScreen
      model={model}
      pdf={pdf}
      images={layOutImages(model)}
      format={format}
      options={options}
      isRouting={false}
      unroutedLegCount={timeline.unroutedLegCount}
      isOffline={false}
      isLocked={false}
      runningAction={null}
      failedAction={null}
      onFormatChange={setFormat}
      onOptionsChange={setOptions}
      onAction={ignoreEvent}
      onRetryBuild={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export const states: GalleryStates = {
  pdf: () => <Sample />,
  options: () => (
    <>
      <Sample />
      <ExportOptionsSheet
        isOpen
        options={DEFAULT_CONTENT_OPTIONS}
        onChange={ignoreEvent}
        onClose={ignoreEvent}
      />
    </>
  ),
  image: () => <Sample format="image" />,
  'split-image': () => <Sample sample="long" format="image" />,
  'long-names': () => <Sample sample="longNames" format="image" />,
  routing: () => <Sample isRouting pdf={{ status: 'building', builtDayCount: 0 }} />,
  building: () => <Sample sample="long" pdf={{ status: 'building', builtDayCount: 5 }} />,
  'build-failed': () => <Sample pdf={{ status: 'failed' }} />,
  exporting: () => <Sample runningAction="sharePdf" />,
  'export-failed': () => <Sample failedAction="sharePdf" />,
  offline: () => <Sample sample="unrouted" isOffline />,
  'route-failed': () => <Sample sample="unrouted" format="image" />,
  locked: () => <Sample isLocked />,
  empty: () => <NothingToExportScreen onBack={ignoreEvent} />,
};
