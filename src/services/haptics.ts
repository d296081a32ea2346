import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone without a vibration motor must not fail the action it accompanies.
function ignoreFailure(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playSaveHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreFailure);
}
