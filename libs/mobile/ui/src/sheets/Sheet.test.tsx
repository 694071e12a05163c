import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { ConfirmationSheet } from './ConfirmationSheet';

function OpenConfirmation({ title = 'Delete?', onConfirm }) {
  const [isVisible, setIsVisible] = useState(true);

  return (
    <ConfirmationSheet
      title={title}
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

async function openTwoSheets() {
  const firstSheet = <OpenConfirmation key="first" title="First" />;
  const secondSheet = <OpenConfirmation key="second" title="Second" />;
  render(<View>{[firstSheet]}</View>);
  await finishAnimations();
  screen.rerender(<View>{[firstSheet, secondSheet]}</View>);
  await finishAnimations();
  return { unmountFirstSheet: () => screen.rerender(<View>{[secondSheet]}</View>) };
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

  it('keeps a second sheet closed while the first is open', async () => {
    await openTwoSheets();

    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  it('opens the second sheet after the first has closed', async () => {
    await openTwoSheets();

    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await finishAnimations();

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  it('opens the second sheet after the first is unmounted', async () => {
    const { unmountFirstSheet } = await openTwoSheets();

    unmountFirstSheet();
    await finishAnimations();

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });
});
