import { renderWithProviders } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { PlaceNote } from './PlaceNote';

async function typeNote(text: string, onSave = () => {}) {
  renderWithProviders(<PlaceNote note="" onSave={onSave} />);
  fireEvent.press(screen.getByText('Add a private note'));
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
}

it('refuses a note over 2,000 characters', async () => {
  await typeNote('x'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

it('keeps the text when the store is full', async () => {
  await typeNote('Site 4', () => {
    throw new RangeError('The store is full');
  });

  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));

  await screen.findByText(/Your place notes are full/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Site 4');
});
