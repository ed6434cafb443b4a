import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** With `isEnabled`, returns `true` from the mount until the second tap of a double tap can no longer arrive. */
export function useDoubleTapGuard(isEnabled: boolean): boolean {
  const [isGuarded, setIsGuarded] = useState(isEnabled);

  useEffect(() => {
    if (!isGuarded) return undefined;
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);
  return isGuarded;
}
