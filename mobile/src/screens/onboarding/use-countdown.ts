import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: (seconds: number) => void;
}

/** Counts down by the clock, because timers pause while the user reads the SMS in another app. */
export function useCountdown(initialSeconds: number): Countdown {
  const [now, setNow] = useState(() => Date.now());
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / 1000));

  useEffect(() => {
    if (now >= deadline) return;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [now, deadline]);

  function restartCountdown(seconds: number): void {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }

  return { remainingSeconds, restartCountdown };
}
