import { useRef, useState } from 'react';

interface ExclusiveAction {
  isPending: boolean;
  /** Resolves to undefined, without calling `action`, while an earlier action is pending. */
  runAction: <Result>(action: () => Promise<Result>) => Promise<Result | undefined>;
}

/** Guards an action that is not idempotent against a double tap. */
export function useExclusiveAction(): ExclusiveAction {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the render in which `isPending` disables the button.
  const isLocked = useRef(false);

  async function runAction<Result>(action: () => Promise<Result>): Promise<Result | undefined> {
    if (isLocked.current) return undefined;
    isLocked.current = true;
    setIsPending(true);
    try {
      return await action();
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
