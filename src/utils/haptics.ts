import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Never rejects, so callers need not await it. */
export async function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): Promise<void> {
  try {
    await HAPTIC_EFFECTS[effect]();
  } catch {
    // Haptics are optional: a device without a vibration motor rejects the call.
  }
}
