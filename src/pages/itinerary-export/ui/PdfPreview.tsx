import { useMemo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useDevice } from '@/shared/device';
import { EmptyState, useTheme } from '@/shared/ui';

import { PAGE_HEIGHT_PT, PAGE_WIDTH_PT } from '../lib/pdf/metrics';
import { buildPreviewHtml } from '../lib/pdf/preview-html';
import type { PdfState } from '../model/use-pdf-html';
import { PreviewProgress } from './PreviewProgress';

type PdfPreviewProps = { pdf: PdfState; dayCount: number; viewWidth: number; onRetry: () => void };

function PdfPages({ html, viewWidth }: { html: string; viewWidth: number }): ReactNode {
  const { DocumentView } = useDevice();
  const { canvas } = useTheme().colors;
  const previewHtml = useMemo(
    () => buildPreviewHtml(html, viewWidth, canvas),
    [html, viewWidth, canvas],
  );
  return (
    <View className="flex-1">
      {/* A blank page, which shows until the document has loaded and covers it. */}
      <View
        className="absolute inset-x-4 top-4 rounded bg-surface"
        style={{ aspectRatio: PAGE_WIDTH_PT / PAGE_HEIGHT_PT }}
      />
      <View className="flex-1">
        <DocumentView html={previewHtml} label="PDF preview" />
      </View>
    </View>
  );
}

export function PdfPreview({ pdf, dayCount, viewWidth, onRetry }: PdfPreviewProps): ReactNode {
  switch (pdf.status) {
    case 'building':
      return (
        <PreviewProgress
          label={`Drawing day ${Math.min(pdf.builtDayCount + 1, dayCount)} of ${dayCount}…`}
          fraction={pdf.builtDayCount / dayCount}
        />
      );
    case 'failed':
      return (
        <ScrollView>
          <View className="m-4 rounded-card bg-surface py-3">
            <EmptyState
              icon="file-alert-outline"
              title="We couldn’t lay out the PDF"
              message="Your trip is safe on this phone."
              action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
            />
          </View>
        </ScrollView>
      );
    case 'ready':
      return <PdfPages html={pdf.html} viewWidth={viewWidth} />;
  }
}
