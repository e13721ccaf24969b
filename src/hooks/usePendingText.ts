import { useLayoutEffect, useState } from 'react';

/**
 * Holds typed text for one commit, then resets to null.
 *
 * An input in an overlay receives its new `value` one commit after its owner's state changes.
 * If it rendered the old `value` in between, React Native would write that text back to the
 * native input, which moves the cursor and cancels autocorrection.
 */
export function usePendingText(): [string | null, (text: string) => void] {
  const [pendingText, setPendingText] = useState<string | null>(null);

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- must batch with the overlay update
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  return [pendingText, setPendingText];
}
