import '@fontsource/inter/latin-400.css';
import '@fontsource/inter/latin-600.css';
import '@fontsource/inter/latin-700.css';
import 'leaflet/dist/leaflet.css';
import './page.css';

import type { PageState } from '../protocol';
import { sendMessage, subscribeToMessages } from './bridge';
import { createMap, type MapController } from './create-map';

let controller: MapController | undefined;

window.addEventListener('error', () => sendMessage({ type: 'failed' }));
window.addEventListener('unhandledrejection', (event) => {
  event.preventDefault();
  sendMessage({ type: 'failed' });
});

subscribeToMessages((message) => {
  if (message.type === 'showBounds') controller?.showBounds(message.bounds);
  if (message.type !== 'setState') return;
  if (controller) controller.applyChanges(message.changes);
  else controller = createMap(message.changes as PageState);
});

sendMessage({ type: 'ready' });
