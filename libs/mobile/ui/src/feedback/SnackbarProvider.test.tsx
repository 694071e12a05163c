import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SnackbarProvider, useShowSnackbar } from './SnackbarProvider';

function renderSnackbarProvider() {
  return renderHook(useShowSnackbar, { wrapper: SnackbarProvider }).result.current;
}

it('announces a message to screen readers', async () => {
  const showSnackbar = renderSnackbarProvider();

  await act(async () => showSnackbar('Place deleted'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Place deleted');
});

it('hides a message after five seconds', async () => {
  const showSnackbar = renderSnackbarProvider();
  await act(async () => showSnackbar('Place deleted'));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('keeps a newer message when a replaced one is hidden', async () => {
  const showSnackbar = renderSnackbarProvider();
  const hideFirstSnackbar = await act(async () => showSnackbar('First'));
  await act(async () => showSnackbar('Second'));

  act(hideFirstSnackbar);

  expect(screen.getByRole('alert')).toHaveTextContent('Second');
});
