import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: (seconds: number) => void;
}

export function useCountdown(initialSeconds: number): Countdown {
  // A deadline, not a counter: timers stop while the user is in the mail app.
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function restart(seconds: number): void {
    setDeadlineMs(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, restart };
}
