import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control once it is there, and lets the promises that it starts settle. */
export async function pressControl(name: string, role: 'button' | 'radio' | 'menuitem' = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
