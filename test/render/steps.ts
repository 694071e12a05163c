import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { emitBackPress } from './fakeBackHandler';

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(screen.getByRole('radio', { name }));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function findSheet() {
  return within(await screen.findByTestId('modal'));
}

/** Presses a control that closes the open sheet, and waits until the sheet is gone. */
export async function pressInSheet(name: string | RegExp, role = 'button') {
  const sheet = await screen.findByTestId('modal');
  await userEvent.press(await within(sheet).findByRole(role, { name }));
  await waitFor(() => expect(screen.queryAllByTestId('modal').includes(sheet)).toBe(false));
}

export async function pressAndroidBackButton() {
  await act(async () => emitBackPress());
}

/** The home map. Its tab has the same label. */
export function getMap() {
  return screen.getAllByLabelText('Map').find(({ props }) => 'camera' in props)!;
}
