import type { ReactNode } from 'react';

/** The `states` export of a file in `states/`: one component per state, keyed by the state's name. */
export type GalleryStates = Record<string, () => ReactNode>;
