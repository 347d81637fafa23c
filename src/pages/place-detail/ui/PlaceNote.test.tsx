import { renderWithProviders } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { PlaceNote } from './PlaceNote';

async function typeNote(text: string) {
  renderWithProviders(<PlaceNote note="" onSave={() => true} />);
  fireEvent.press(screen.getByText('Add a private note'));
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
}

it('refuses a note over 2,000 characters', async () => {
  await typeNote('x'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

it('asks before discarding typed text', async () => {
  await typeNote('Site 4');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
