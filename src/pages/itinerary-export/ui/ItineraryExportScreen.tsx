import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/lib';
import { Button, FontScaleLimit, Header, Notice, Screen, SegmentedControl } from '@/shared/ui';

import type { ImageRow } from '../lib/image-layout';
import type { ContentOptions, ExportModel } from '../model/export-model';
import type { ExportAction } from '../model/use-export-actions';
import type { PdfState } from '../model/use-pdf-html';
import { ExportActionBar, type ExportFormat } from './ExportActionBar';
import { ExportOptionsSheet } from './ExportOptionsSheet';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';
import { PreviewProgress } from './PreviewProgress';

export type ItineraryExportScreenProps = {
  model: ExportModel;
  pdf: PdfState;
  images: ImageRow[][];
  format: ExportFormat;
  options: ContentOptions;
  isRouting: boolean;
  unroutedLegCount: number;
  isOffline: boolean;
  isLocked: boolean;
  runningAction: ExportAction | null;
  failedAction: ExportAction | null;
  onFormatChange: (format: ExportFormat) => void;
  onOptionsChange: (options: ContentOptions) => void;
  onAction: (action: ExportAction) => void;
  onRetryBuild: () => void;
  onBack: () => void;
};

const FORMATS = [
  { value: 'pdf', label: 'PDF', icon: 'file-document-outline' },
  { value: 'image', label: 'Image', icon: 'image-outline' },
] as const;

function Preview(props: ItineraryExportScreenProps & { viewWidth: number }): ReactNode {
  const { model, pdf, images, format, isRouting, viewWidth, onRetryBuild } = props;
  if (isRouting) return <PreviewProgress label="Working out the route…" fraction={0} />;
  if (format === 'image')
    return <ImagePreview cover={model.cover} images={images} viewWidth={viewWidth} />;
  return (
    <PdfPreview
      pdf={pdf}
      dayCount={model.days.length}
      viewWidth={viewWidth}
      onRetry={onRetryBuild}
    />
  );
}

export function ItineraryExportScreen(props: ItineraryExportScreenProps): ReactNode {
  const { model, pdf, images, format, isRouting, unroutedLegCount, isOffline } = props;
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [previewWidth, setPreviewWidth] = useState(0);
  return (
    <Screen>
      <Header
        title="Export trip"
        onBack={props.onBack}
        trailing={
          format === 'pdf' && (
            <Button
              label="Options"
              icon="tune-variant"
              variant="outline"
              size="small"
              onPress={() => setIsOptionsSheetOpen(true)}
            />
          )
        }
      />
      <View className="gap-2.5 px-4 pb-3">
        <SegmentedControl
          label="Format"
          options={FORMATS}
          value={format}
          onChange={props.onFormatChange}
        />
        {unroutedLegCount > 0 && !isRouting && (
          <FontScaleLimit>
            <Notice
              icon="cloud-off-outline"
              title={isOffline ? 'You’re offline' : 'We couldn’t work out the whole route'}
              message={`You can still export, with ${formatCount(unroutedLegCount, 'drive')} measured in a straight line and marked “approx.”`}
            />
          </FontScaleLimit>
        )}
      </View>
      <View
        testID="export-preview"
        className="flex-1 overflow-hidden bg-canvas"
        onLayout={(event) => setPreviewWidth(event.nativeEvent.layout.width)}
      >
        {previewWidth > 0 && <Preview {...props} viewWidth={previewWidth} />}
      </View>
      <ExportActionBar
        format={format}
        stopCount={model.stopCount}
        pageCount={pdf.status === 'ready' ? pdf.pageCount : null}
        imageCount={images.length}
        isRouting={isRouting}
        isLocked={props.isLocked}
        runningAction={props.runningAction}
        failedAction={props.failedAction}
        onAction={props.onAction}
      />
      <ExportOptionsSheet
        isOpen={isOptionsSheetOpen}
        options={props.options}
        onChange={props.onOptionsChange}
        onClose={() => setIsOptionsSheetOpen(false)}
      />
    </Screen>
  );
}
