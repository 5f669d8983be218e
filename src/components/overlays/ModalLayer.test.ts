import { act, screen } from '@testing-library/react-native';
import { pressKey, renderDesktopApp } from '../../../test/support/renderDesktopApp';
import { showDialog } from '../../store/overlayStore';

it('closes only the top layer on the keydown of Escape', async () => {
  const services = await renderDesktopApp();
  await pressKey(services, { key: 'F1' });
  const onChoice = jest.fn();
  await act(async () => void showDialog({ title: 'Close?', actions: [{ choice: 'ok', label: 'OK' }] }).then(onChoice));

  await pressKey(services, { key: 'Escape' });

  expect(onChoice).toHaveBeenCalledWith(null);
  expect(screen.getByRole('heading', { name: 'Keyboard shortcuts' })).toBeOnTheScreen();
});
