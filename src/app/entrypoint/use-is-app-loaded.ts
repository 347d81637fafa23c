import { useEffect, useState } from 'react';

import { hydratePersistedStores, subscribeToWriteErrors } from '@/shared/storage';
import { showToast } from '@/shared/ui';

import { loadFonts } from '../styles/load-fonts';

function showWriteError(): void {
  showToast({
    message: 'That change couldn’t be saved. Free up some space on this phone.',
    isError: true,
  });
}

/** Returns true once the fonts and persisted stores have loaded. */
export function useIsAppLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    // A font that fails to load must not block access to the stored itineraries.
    void Promise.allSettled([loadFonts(), hydratePersistedStores()]).then(() => setIsLoaded(true));
    return subscribeToWriteErrors(showWriteError);
  }, []);
  return isLoaded;
}
