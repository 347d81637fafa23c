import { renderHook } from '@testing-library/react-native';

import { erasePersistedUserData } from '@/shared/storage';
import { resetPersistedStores } from '@test/persisted-stores';

import { savePlaceNote, usePlaceNote } from './place-notes';

const placeId = 'polblue';

function readNote(ownerId: string | null) {
  const { result, unmount } = renderHook(() => usePlaceNote({ placeId, ownerId }));
  unmount();
  return result.current;
}

afterEach(resetPersistedStores);

it.each(['other-user', null])('hides the note of an account from ownerId=%s', (ownerId) => {
  savePlaceNote({ placeId, ownerId: 'user' }, 'Gate code 1234');

  expect(readNote(ownerId)).toBe('');
});

it('keeps a note written while signed out after signing in', () => {
  savePlaceNote({ placeId, ownerId: 'user' }, 'Site 4');
  savePlaceNote({ placeId, ownerId: null }, 'Bring wood');

  expect(readNote('user')).toBe('Site 4\n\nBring wood');
});

it('erases only the notes of a deleted account', () => {
  savePlaceNote({ placeId, ownerId: 'user' }, 'Site 4');
  savePlaceNote({ placeId, ownerId: 'other-user' }, 'Site 9');

  erasePersistedUserData('user');

  expect([readNote('user'), readNote('other-user')]).toEqual(['', 'Site 9']);
});

it('deletes a note that is saved blank', () => {
  savePlaceNote({ placeId, ownerId: 'user' }, 'Site 4');

  savePlaceNote({ placeId, ownerId: 'user' }, '  ');

  expect(readNote('user')).toBe('');
});

it('keeps the previous note when the store is full', () => {
  savePlaceNote({ placeId, ownerId: 'user' }, 'Site 4');

  expect(() => savePlaceNote({ placeId, ownerId: 'user' }, 'x'.repeat(600_000))).toThrow(
    RangeError,
  );

  expect(readNote('user')).toBe('Site 4');
});
