type DeletionListener = (userId: string) => void | Promise<void>;

const listeners = new Set<DeletionListener>();

/** Calls `listener` to erase a deleted account's local data. Returns the unsubscriber. */
export function subscribeToAccountDeletion(listener: DeletionListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function publishAccountDeletion(userId: string): Promise<void> {
  await Promise.all([...listeners].map((listener) => listener(userId)));
}
