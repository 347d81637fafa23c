import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  OfflineMapRows,
  type OfflineMapRowsProps,
} from '@/features/download-offline-map/ui/OfflineMapRows';
import { ListGroup, Screen } from '@/shared/ui';

import { ignoreEvent, type GalleryStates } from '../gallery-state';

const ARCHIVE = { version: '2', sizeBytes: 86_400_000, path: '/map/archives/2' };
const OLDER_ARCHIVE = { version: '1', sizeBytes: 84_000_000 };

function Rows(props: Partial<OfflineMapRowsProps>): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerClassName="p-4">
        <ListGroup title="Offline maps">
          <OfflineMapRows
            downloaded={null}
            offered={ARCHIVE}
            download={{ status: 'idle' }}
            onDownload={ignoreEvent}
            onDelete={ignoreEvent}
            onRefresh={ignoreEvent}
            {...props}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

export const states: GalleryStates = {
  loading: () => <Rows offered="loading" />,
  offline: () => <Rows offered="offline" />,
  failed: () => <Rows offered="failed" />,
  unavailable: () => <Rows offered="unavailable" />,
  available: () => <Rows />,
  downloading: () => (
    <Rows
      download={{
        status: 'downloading',
        byteCount: 31e6,
        sizeBytes: ARCHIVE.sizeBytes,
        cancel: ignoreEvent,
      }}
    />
  ),
  interrupted: () => <Rows download={{ status: 'failed' }} />,
  'out-of-space': () => <Rows download={{ status: 'outOfSpace' }} />,
  downloaded: () => <Rows downloaded={ARCHIVE} />,
  outdated: () => <Rows downloaded={OLDER_ARCHIVE} />,
  'update-interrupted': () => <Rows downloaded={OLDER_ARCHIVE} download={{ status: 'failed' }} />,
};
