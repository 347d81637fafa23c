import type { State } from '@/shared/api';
import type { Cover } from '@/shared/artwork';

const STATE_COVERS: Record<State, Cover> = {
  NSW: { landscape: 'high-country', category: 'campsite' },
  VIC: { landscape: 'high-country', category: 'track' },
  QLD: { landscape: 'coast', category: 'track' },
  WA: { landscape: 'tropical-north', category: 'swimming' },
  SA: { landscape: 'red-centre', category: 'track' },
  TAS: { landscape: 'high-country', category: 'swimming' },
  NT: { landscape: 'red-centre', category: 'campsite' },
  ACT: { landscape: 'golden-plains', category: 'campsite' },
};

/** Returns the cover art of the most recently selected of `states`. */
export function chooseStateCover(states: State[]): Cover {
  return STATE_COVERS[states.at(-1) ?? 'SA'];
}
