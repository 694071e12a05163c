import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmationSheet } from './ConfirmationSheet';

function OpenConfirmation({ onConfirm }) {
  const [isVisible, setIsVisible] = useState(true);

  return (
    <ConfirmationSheet
      title="Delete?"
      confirmLabel="Delete"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onConfirm={onConfirm}
    />
  );
}

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pressSheetButton(name, onConfirm) {
  render(<OpenConfirmation onConfirm={onConfirm} />);
  await finishAnimations();
  await userEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('runs the action once, after the sheet is gone', async () => {
    const onConfirm = jest.fn(() => screen.queryAllByText('Delete?').length);

    await pressSheetButton('Delete', onConfirm);

    expect(onConfirm.mock.results).toEqual([{ type: 'return', value: 0 }]);
  });

  it('does not run the action on Cancel', async () => {
    const onConfirm = jest.fn();

    await pressSheetButton('Cancel', onConfirm);

    expect(onConfirm).not.toHaveBeenCalled();
  });
});
