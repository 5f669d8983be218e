import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEvent, HapticsService } from '../haptics';

/** These effects exist on every supported Android version, and need no VIBRATE permission. */
const ANDROID_EFFECTS: Record<HapticEvent, Haptics.AndroidHaptics> = {
  snap: Haptics.AndroidHaptics.Clock_Tick,
  connection: Haptics.AndroidHaptics.Context_Click,
  refusal: Haptics.AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  snap: () => Haptics.selectionAsync(),
  connection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createMobileHaptics(): HapticsService {
  return {
    playHaptic(event) {
      if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[event]);
      else void IOS_EFFECTS[event]();
    },
  };
}
