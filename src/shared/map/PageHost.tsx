import { fromByteArray } from 'base64-js';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';

import type { Coordinates } from '@/shared/api';
import { useDevice, type MapWebViewHandle } from '@/shared/device';

import { useDetailedArchive } from './archive/DetailedArchiveProvider';
import page from './generated/page.json';
import type { MapBounds, MapViewport } from './overlay';
import {
  OVERVIEW_ARCHIVE_ID,
  type MessageFromPage,
  type MessageToPage,
  type PageState,
  type ReadRequest,
} from './protocol';

const LOAD_TIMEOUT_MS = 20_000;

export type MapViewHandle = { showBounds: (bounds: MapBounds) => void };

export type MapEventHandlers = {
  onPinPress?: (pinId: string) => void;
  onPress?: (position: Coordinates) => void;
  onLongPress?: (position: Coordinates) => void;
  onViewportChange?: (viewport: MapViewport) => void;
};

type PageHostProps = MapEventHandlers & {
  state: PageState;
  accessibilityLabel: string;
  onFailure: () => void;
  ref: Ref<MapViewHandle>;
};

function findChanges(previous: Partial<PageState>, next: PageState): Partial<PageState> {
  return Object.fromEntries(
    Object.entries(next).filter(([key, value]) => {
      const previousValue = previous[key as keyof PageState];
      return value !== previousValue && JSON.stringify(value) !== JSON.stringify(previousValue);
    }),
  );
}

/** Runs the Leaflet page, synchronises it with `state`, and reads archives on its behalf. */
export function PageHost({
  state,
  accessibilityLabel,
  onFailure,
  ref,
  ...handlers
}: PageHostProps): ReactNode {
  const { MapWebView, mapFiles } = useDevice();
  const detailedArchive = useDetailedArchive();
  const webViewRef = useRef<MapWebViewHandle>(null);
  // Undefined until the page is ready.
  const sentStateRef = useRef<Partial<PageState>>(undefined);
  const hasPaintedRef = useRef(false);
  const [restartCount, setRestartCount] = useState(0);

  function sendMessage(message: MessageToPage, webView = webViewRef.current): void {
    webView?.postMessage(JSON.stringify(message));
  }

  function sendChanges(): void {
    if (!sentStateRef.current) return;
    const changes = findChanges(sentStateRef.current, state);
    sentStateRef.current = state;
    if (Object.keys(changes).length > 0) sendMessage({ type: 'setState', changes });
  }

  async function readArchive({ archiveId, offset, length }: ReadRequest): Promise<Uint8Array> {
    if (archiveId === OVERVIEW_ARCHIVE_ID) return mapFiles.readOverview(offset, length);
    if (archiveId === detailedArchive?.id) return detailedArchive.readBytes(offset, length);
    throw new Error(`archiveId=${archiveId} is no longer open`);
  }

  function answerRead(request: ReadRequest): void {
    const { requestId } = request;
    // A restarted page reuses request ids, so the answer goes to the page that asked.
    const webView = webViewRef.current;
    readArchive(request).then(
      (bytes) =>
        sendMessage({ type: 'bytesRead', requestId, base64: fromByteArray(bytes) }, webView),
      () => sendMessage({ type: 'readFailed', requestId }, webView),
    );
  }

  function handleMessage(text: string): void {
    const message: MessageFromPage = JSON.parse(text);
    switch (message.type) {
      case 'ready':
        sentStateRef.current = {};
        return sendChanges();
      case 'painted':
        hasPaintedRef.current = true;
        return;
      case 'failed':
        return onFailure();
      case 'readBytes':
        return answerRead(message);
      case 'pinPress':
        return handlers.onPinPress?.(message.pinId);
      case 'press':
        return handlers.onPress?.(message.position);
      case 'longPress':
        return handlers.onLongPress?.(message.position);
      case 'viewportChange':
        return handlers.onViewportChange?.(message.viewport);
    }
  }

  /** Restarts a page that worked. One that never painted would only be terminated again. */
  function handleTerminate(): void {
    if (!hasPaintedRef.current) return onFailure();
    hasPaintedRef.current = false;
    sentStateRef.current = undefined;
    setRestartCount((count) => count + 1);
  }

  useEffect(sendChanges);
  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => sendMessage({ type: 'showBounds', bounds }),
  }));

  const failUnlessReady = useEffectEvent(() => sentStateRef.current ?? onFailure());
  useEffect(() => {
    const timer = setTimeout(failUnlessReady, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [restartCount]);

  return (
    <MapWebView
      key={restartCount}
      ref={webViewRef}
      html={page.html}
      accessibilityLabel={accessibilityLabel}
      onMessage={handleMessage}
      onError={onFailure}
      onTerminate={handleTerminate}
    />
  );
}
