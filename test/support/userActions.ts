import {fireEvent, screen} from '@testing-library/react-native';

type AccessibleName = string | RegExp;
type ControlRole = 'button' | 'radio' | 'checkbox' | 'switch';

/** Presses the last enabled match, which is in the sheet if one is open. */
export async function pressControl(
  role: ControlRole,
  name: AccessibleName,
): Promise<void> {
  const controls = await screen.findAllByRole(role, {name, disabled: false});
  fireEvent.press(controls[controls.length - 1]);
}

/** Presses each button in turn. */
export async function pressButtons(...names: AccessibleName[]): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function openTab(
  name: 'Ledger' | 'Add' | 'Earnings' | 'Settings',
): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
}

/** Presses one key of the in-app keypad for each character of `keys`. */
export function pressKeys(keys: string): Promise<void> {
  return pressButtons(
    ...Array.from(keys, key => (key === '.' ? 'Decimal point' : key)),
  );
}

export async function focusInput(label: string): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'focus');
}

/** Focuses the input and replaces its text. */
export async function enterText(label: string, text: string): Promise<void> {
  await focusInput(label);
  fireEvent.changeText(screen.getByLabelText(label), text);
}
