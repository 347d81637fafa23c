import type { View } from '../tiles/projection';
import { loadScene, type Scene, type TileReaders } from '../tiles/scene';

const DETAIL_TIMEOUT_MS = 350;

/** Calls `onScene` with the scene of `view`, and first with the overview alone if detail is slow. */
export async function streamScene(
  readers: TileReaders,
  view: View,
  onScene: (scene: Scene) => void,
): Promise<void> {
  const fullScene = loadScene(readers, view);
  const timeout = new Promise<null>((resolve) => setTimeout(resolve, DETAIL_TIMEOUT_MS, null));
  const isSlow = (await Promise.race([fullScene, timeout])) === null;
  if (isSlow && readers.detailed) onScene(await loadScene({ overview: readers.overview }, view));
  onScene(await fullScene);
}
