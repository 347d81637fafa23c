import { create } from 'zustand';

import type { MapArchiveRead } from '@/shared/api';
import type { MapFiles } from '@/shared/device';
import { downloadArchive } from '@/shared/map';

export type DownloadState =
  | { status: 'idle' | 'failed' | 'outOfSpace' }
  | { status: 'downloading'; byteCount: number; sizeBytes: number; cancel: () => void };

/** Module state, so that a download continues after the user leaves Settings. */
export const useDownloadState = create<DownloadState>(() => ({ status: 'idle' }));

function setDownloadState(state: DownloadState): void {
  useDownloadState.setState(state, true);
}

export async function startDownload(
  mapFiles: MapFiles,
  archive: MapArchiveRead,
): Promise<'completed' | 'cancelled' | 'failed'> {
  const { sizeBytes } = archive;
  const controller = new AbortController();
  const onProgress = (byteCount: number): void =>
    setDownloadState({
      status: 'downloading',
      byteCount,
      sizeBytes,
      cancel: () => controller.abort(),
    });

  onProgress(0);
  try {
    if ((await mapFiles.getFreeBytes()) < sizeBytes) {
      setDownloadState({ status: 'outOfSpace' });
      return 'failed';
    }
    await downloadArchive(mapFiles, archive, { signal: controller.signal, onProgress });
    setDownloadState({ status: 'idle' });
    return 'completed';
  } catch {
    const isCancelled = controller.signal.aborted;
    setDownloadState({ status: isCancelled ? 'idle' : 'failed' });
    return isCancelled ? 'cancelled' : 'failed';
  }
}
