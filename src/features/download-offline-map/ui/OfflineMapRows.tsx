import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapArchiveRead } from '@/shared/api';
import { joinDetails } from '@/shared/lib';
import {
  Button,
  Icon,
  IconButton,
  ListRow,
  Notice,
  ProgressBar,
  useHasLargeText,
} from '@/shared/ui';

import type { DownloadState } from '../model/download';

const SERVER_STATUS_MESSAGES = {
  loading: 'Checking for a download…',
  offline: 'You’re offline. Download it when you have a signal.',
  failed: 'We couldn’t check for a download.',
  unavailable: 'Not available to download yet.',
};

export type OfflineMapRowsProps = {
  downloaded: { version: string; sizeBytes: number } | null;
  /** The server's archive, or the reason that none can be downloaded. */
  offered: MapArchiveRead | keyof typeof SERVER_STATUS_MESSAGES;
  download: DownloadState;
  onDownload: (archive: MapArchiveRead) => void;
  onDelete: () => void;
  onRefresh: () => void;
};

function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / 1e6)} MB`;
}

function DetailedMapRow({
  downloaded,
  offered,
  download,
  onDownload,
  onDelete,
  onRefresh,
}: OfflineMapRowsProps): ReactNode {
  const hasIconButton = downloaded !== null && download.status !== 'downloading';
  const isButtonBelow = useHasLargeText() && !hasIconButton;
  const renderRow = (subtitle: string, button: ReactNode): ReactNode => (
    <ListRow
      icon="map-plus"
      title="Detailed map"
      subtitle={subtitle}
      {...(isButtonBelow ? { badge: button } : { trailing: button })}
    />
  );

  if (download.status === 'downloading') {
    return (
      <>
        {renderRow(
          `${formatMegabytes(download.byteCount)} of ${formatMegabytes(download.sizeBytes)}. Keep Saltbush open.`,
          <Button label="Cancel" variant="outline" size="small" onPress={download.cancel} />,
        )}
        <ProgressBar
          label="Map download"
          fraction={download.byteCount / download.sizeBytes}
          className="mx-4 mb-4"
        />
      </>
    );
  }
  if (downloaded) {
    return renderRow(
      joinDetails('On this phone', formatMegabytes(downloaded.sizeBytes)),
      <IconButton
        icon="trash-can-outline"
        label="Delete detailed map"
        variant="tonal"
        onPress={onDelete}
      />,
    );
  }
  if (typeof offered === 'string') {
    return renderRow(
      SERVER_STATUS_MESSAGES[offered],
      offered === 'failed' && (
        <Button label="Try again" variant="outline" size="small" onPress={onRefresh} />
      ),
    );
  }
  return renderRow(
    joinDetails(formatMegabytes(offered.sizeBytes), 'Back roads, tracks and parks'),
    <Button label="Download" size="small" onPress={() => onDownload(offered)} />,
  );
}

export function OfflineMapRows(props: OfflineMapRowsProps): ReactNode {
  const { downloaded, offered, download, onDownload } = props;
  const hasUpdate =
    downloaded && typeof offered !== 'string' && offered.version !== downloaded.version;
  const message = {
    downloading: undefined,
    idle: hasUpdate ? `A newer map is ready (${formatMegabytes(offered.sizeBytes)}).` : undefined,
    failed: `The download didn’t finish. ${downloaded ? 'Your current map is safe.' : 'Try again, on Wi-Fi if you can.'}`,
    outOfSpace: 'There isn’t enough room on this phone. Free up some space, then try again.',
  }[download.status];

  return (
    <View>
      <ListRow
        icon="map-outline"
        title="Overview map"
        subtitle="Built in · Towns and highways"
        trailing={<Icon name="check-circle-outline" color="secondary" />}
      />
      <View className="mx-4 h-px bg-border" />
      <DetailedMapRow {...props} />
      {message !== undefined && (
        <View className="px-4 pb-4">
          <Notice
            message={message}
            tone={download.status === 'idle' ? 'success' : 'error'}
            action={hasUpdate ? { label: 'Update', onPress: () => onDownload(offered) } : undefined}
          />
        </View>
      )}
    </View>
  );
}
