import * as Haptics from 'expo-haptics';

// Feedback is optional, so a device without a vibrator is not an error.

export function playStepHaptic(): void {
  Haptics.selectionAsync().catch(() => undefined);
}

export function playSaveHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
