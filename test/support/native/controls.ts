import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the enabled button, and presses it `pressCount` times with no render in between. */
export async function pressButton(name: string | RegExp, pressCount = 1) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // The handler's promise is not awaited, since it can wait for a dialog.
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
  });
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
