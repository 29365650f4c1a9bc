import * as Haptics from "expo-haptics";

// A device without a haptic engine rejects, and nothing depends on the feedback.
const ignore = () => {};

export function feelTap(): void {
  Haptics.selectionAsync().catch(ignore);
}

export function feelResult(succeeded: boolean): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(succeeded ? Success : Error).catch(ignore);
}
