import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this accessibility label, then presses it. */
export async function pressByLabel(label: string | RegExp): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}
