import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderApp';
import { showDialog } from '../../store/overlayStore';
import { DialogHost } from './DialogHost';

const actions = [
  { choice: 'save', label: 'Save' },
  { choice: 'discard', label: 'Discard' },
];

it('resolves to the pressed action', async () => {
  const choice = showDialog({ title: 'Close?', actions });
  renderComponent(<DialogHost />);

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await expect(choice).resolves.toBe('discard');
});

it('shows a second dialog after the first is answered', async () => {
  void showDialog({ title: 'First', actions });
  renderComponent(<DialogHost />);
  act(() => void showDialog({ title: 'Second', actions }));

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('heading', { name: 'Second' })).toBeOnTheScreen();
});
