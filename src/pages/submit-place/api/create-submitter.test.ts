import { ApiError, submitPlace, uploadPhoto } from '@/shared/api';
import { confirmAction } from '@/shared/ui';

import { EMPTY_FORM } from '../model/submission-form';
import { createSubmitter } from './create-submitter';

jest.mock('@/shared/api', () => ({
  ...jest.requireActual('@/shared/api'),
  submitPlace: jest.fn(),
  uploadPhoto: jest.fn(),
}));
jest.mock('@/shared/ui', () => ({ confirmAction: jest.fn() }));

const POSITION = { lat: -31.5, lng: 151.2 };
const DUPLICATE_ERROR = new ApiError('likely_duplicate', 'Polblue is already listed.', 409);

beforeEach(() => jest.clearAllMocks());

it('repeats the same submission on a retry, without a second upload', async () => {
  const form = { ...EMPTY_FORM, photos: [{ uri: 'file:///photo.jpg', file: new Blob() }] };
  jest.mocked(uploadPhoto).mockResolvedValue({ id: 'photo-id' });
  jest.mocked(submitPlace).mockRejectedValueOnce(new ApiError('offline', 'Offline', null));
  const sendSubmission = createSubmitter();
  await expect(sendSubmission(form, POSITION)).rejects.toThrow('Offline');

  await sendSubmission(form, POSITION);

  const [firstCall, secondCall] = jest.mocked(submitPlace).mock.calls;
  expect(secondCall).toEqual(firstCall);
  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});

it('submits a likely duplicate once the user confirms it', async () => {
  jest.mocked(submitPlace).mockRejectedValueOnce(DUPLICATE_ERROR);
  jest.mocked(confirmAction).mockResolvedValue(true);

  await createSubmitter()(EMPTY_FORM, POSITION);

  expect(submitPlace).toHaveBeenLastCalledWith(expect.objectContaining({ allowsDuplicate: true }));
});

it('does not submit a likely duplicate that the user declines', async () => {
  jest.mocked(submitPlace).mockRejectedValueOnce(DUPLICATE_ERROR);
  jest.mocked(confirmAction).mockResolvedValue(false);

  expect(await createSubmitter()(EMPTY_FORM, POSITION)).toBe(false);
  expect(submitPlace).toHaveBeenCalledTimes(1);
});
