import { navigationRef } from '@/shared/navigation';

export function runWhenNavigationReady(action: () => void): void {
  if (navigationRef.isReady()) return action();
  const removeListener = navigationRef.addListener('ready', () => {
    removeListener();
    action();
  });
}
