import { FailureScreen } from '@/app/failure/FailureScreen';

import { ignoreEvent, type GalleryStates } from '../gallery-state';

export const states: GalleryStates = {
  storage: () => <FailureScreen cause="storage" onRetry={ignoreEvent} />,
  render: () => <FailureScreen cause="render" onRetry={ignoreEvent} onBack={ignoreEvent} />,
};
