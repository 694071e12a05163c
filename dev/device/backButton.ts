import { BackHandler } from 'react-native';

const BACK_LABELS = ['Back', 'Cancel', 'Close'];

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** React Navigation listens to BackHandler only on a phone, so this presses the screen's own control. */
function leaveScreen(): void {
  [...document.querySelectorAll<HTMLElement>('[role=button]')]
    .filter((button) => button.checkVisibility() && !button.closest('[aria-hidden=true]'))
    .find((button) => BACK_LABELS.includes(button.ariaLabel ?? button.innerText))
    ?.click();
}

/** Makes Escape act as Android's back button, which react-native-web does not implement. */
export function installBackButton(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  function handleKeyDown({ key, timeStamp }: KeyboardEvent): void {
    // A modal closes itself on Escape.
    if (key !== 'Escape' || document.querySelector('[aria-modal], dialog[open]')) {
      return;
    }
    // It does so on key-up, which must not close a modal that this press opens.
    addEventListener('keyup', (event) => event.stopPropagation(), { capture: true, once: true });
    const backEvent = { type: 'hardwareBackPress', timeStamp };
    if (![...listeners].reverse().some((listener) => listener(backEvent))) {
      leaveScreen();
    }
  }

  addEventListener('keydown', handleKeyDown, { capture: true });
}
