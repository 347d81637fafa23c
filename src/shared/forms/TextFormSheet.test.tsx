import { renderWithProviders } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { TextFormSheet } from './TextFormSheet';

async function renderSheetWithText(text: string) {
  const onClose = jest.fn();
  renderWithProviders(
    <TextFormSheet
      isOpen
      isTextRequired
      title="Add a comment"
      field={{ label: 'Your comment', characterLimit: 5 }}
      submitLabel="Post"
      onSubmit={jest.fn()}
      onClose={onClose}
    />,
  );
  fireEvent.changeText(await screen.findByLabelText('Your comment'), text);
  return { onClose };
}

it('counts the characters', async () => {
  await renderSheetWithText('Open');

  expect(screen.getByText('4/5')).toBeOnTheScreen();
});

it.each(['  ', 'Closed'])('cannot submit "%s"', async (text) => {
  await renderSheetWithText(text);

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

it('asks before discarding typed text', async () => {
  const { onClose } = await renderSheetWithText('Open');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
