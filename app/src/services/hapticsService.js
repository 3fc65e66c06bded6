import * as Haptics from 'expo-haptics';

export function createHapticsService() {
    return {
        notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
        notifyWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
        notifySelection: () => Haptics.selectionAsync(),
    };
}
