import { randomUUID } from 'expo-crypto';

import { createTextFileStore } from './text-file-store';

it('lists no files before the first write', async () => {
  await expect(createTextFileStore(randomUUID()).listNames()).resolves.toEqual([]);
});

it('reads and lists a file that it wrote', async () => {
  const store = createTextFileStore(randomUUID());

  await store.writeText('leg', 'text');

  await expect(store.readText('leg')).resolves.toBe('text');
  await expect(store.listNames()).resolves.toEqual(['leg']);
});

it('rejects a read of a deleted file', async () => {
  const store = createTextFileStore(randomUUID());
  await store.writeText('leg', 'text');

  await store.deleteFile('leg');

  await expect(store.readText('leg')).rejects.toThrow();
});
