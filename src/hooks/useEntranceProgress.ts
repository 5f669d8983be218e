import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme';

/** Runs from 0 to 1 after mounting. Reanimated jumps to 1 when the system reduces motion. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
