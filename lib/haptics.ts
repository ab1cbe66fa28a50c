import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const HAPTICS = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A phone without a vibration motor rejects the call, which changes nothing for the user.
  HAPTICS[kind]().catch(() => undefined);
}
