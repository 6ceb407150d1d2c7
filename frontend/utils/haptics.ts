// The app's small vibrations.
import * as Haptics from 'expo-haptics';

export const haptics = {
  select: () => void Haptics.selectionAsync(),
  lift: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
