import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with that accessibility label. On a large screen, role queries are slow. */
export async function pressLabel(label: string | RegExp): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(control));
}
