import { erasePersistedUserData } from '@/shared/storage';

import { EMPTY_DRAFT, findDraft, storeDraft } from './submission-draft';

const DRAFT = { ...EMPTY_DRAFT, name: 'Claypan' };

it('hides a draft from another account', () => {
  storeDraft('user', DRAFT);

  expect(findDraft('new-user')).toBeUndefined();
});

it('erases only the draft of a deleted account', () => {
  storeDraft('user', DRAFT);
  storeDraft('other-user', DRAFT);

  erasePersistedUserData('user');

  expect([findDraft('user'), findDraft('other-user')]).toEqual([undefined, DRAFT]);
});
