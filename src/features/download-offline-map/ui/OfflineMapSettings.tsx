import type { ReactNode } from 'react';

import { useGetDetailedMap, useIsOffline, type MapArchiveRead } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { deleteDownloadedArchive, useDownloadedArchive } from '@/shared/map';
import { confirmAction, showToast } from '@/shared/ui';

import { startDownload, useDownloadState } from '../model/download';
import { OfflineMapRows, type OfflineMapRowsProps } from './OfflineMapRows';

export function OfflineMapSettings(): ReactNode {
  const { mapFiles } = useDevice();
  const isOffline = useIsOffline();
  const detailedMap = useGetDetailedMap();
  const downloaded = useDownloadedArchive();
  const download = useDownloadState();

  function getOffer(): OfflineMapRowsProps['offered'] {
    if (isOffline) return 'offline';
    if (detailedMap.data) return detailedMap.data.archive ?? 'unavailable';
    return detailedMap.isFetching ? 'loading' : 'failed';
  }

  async function handleDownload(archive: MapArchiveRead): Promise<void> {
    const outcome = await startDownload(mapFiles, archive);
    if (outcome === 'completed') {
      showToast({ message: 'The detailed map now works with no signal', icon: 'check' });
    }
    if (outcome === 'failed') {
      showToast({ message: 'The detailed map wasn’t downloaded', isError: true });
      // The server may have replaced the archive since it was offered.
      void detailedMap.refetch();
    }
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete the detailed map?',
      message:
        'With no signal you’ll see only the overview map. Your trips and routes stay on this phone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDownloadedArchive(mapFiles).catch(() =>
      showToast({ message: 'We couldn’t delete the map', isError: true }),
    );
  }

  return (
    <OfflineMapRows
      downloaded={downloaded}
      offered={getOffer()}
      download={download}
      onDownload={handleDownload}
      onDelete={handleDelete}
      onRefresh={detailedMap.refetch}
    />
  );
}
