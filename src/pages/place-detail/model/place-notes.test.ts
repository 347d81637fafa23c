import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { expireSession, getSession, signOut } from '@/entities/session';
import { erasePersistedUserData } from '@/shared/storage';
import { createTokenStorage, signInAs } from '@test/accounts';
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

describe('a note written before signing in', () => {
  const readVisibleNote = () => readNote(getSession().ownerId);

  beforeEach(async () => {
    onlineManager.setOnline(false);
    savePlaceNote({ placeId, ownerId: null }, 'Gate code 1234');
    await signInAs('free');
  });

  it('stays visible after a 401', async () => {
    await expireSession(createTokenStorage());

    expect(readVisibleNote()).toBe('Gate code 1234');
  });

  it('is hidden after a sign-out', async () => {
    await signOut(createTokenStorage());

    expect(readVisibleNote()).toBe('');
  });

  it('is hidden from the next account', async () => {
    await signInAs('free', { id: 'other-user' });

    expect(readVisibleNote()).toBe('');
  });

  it('is visible when the account signs in again', async () => {
    await signOut(createTokenStorage());

    await signInAs('free');

    expect(readVisibleNote()).toBe('Gate code 1234');
  });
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
