import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '../components/ToastProvider';
import { SEVERITY_LABELS } from '../lib/alertLabels';
import { useServices } from './useServices';

// These screens already show a new emergency, so a toast would only cover their content.
const ROUTES_WITHOUT_TOAST = ['Home', 'Emergency'];

function getAnnouncementKey(alert) {
    return `${alert.severity}:${alert.id}`;
}

/** Announces each of bannerAlerts that appears, or whose severity changes, after mount. */
export function useAlertAnnouncements(bannerAlerts) {
    const { haptics } = useServices();
    const navigation = useNavigation();
    const showToast = useToast();
    const announcedKeys = useRef(new Set(bannerAlerts.map(getAnnouncementKey)));

    useEffect(() => {
        const alert = bannerAlerts.find(
            item => !announcedKeys.current.has(getAnnouncementKey(item)),
        );
        if (!alert) return;
        bannerAlerts.forEach(item => announcedKeys.current.add(getAnnouncementKey(item)));

        const message = `${SEVERITY_LABELS[alert.severity]}: ${alert.title}`;
        const isEmergency = alert.severity === 'emergency';
        const route = navigation.getCurrentRoute();
        const isOnScreen =
            ROUTES_WITHOUT_TOAST.includes(route.name) || route.params?.alertId === alert.id;
        if (isEmergency) haptics.notifyWarning();
        if (isEmergency && !isOnScreen) {
            showToast(message, {
                actionLabel: 'View',
                onActionPress: () => navigation.navigate('Alert', { alertId: alert.id }),
            });
        } else {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [bannerAlerts, haptics, navigation, showToast]);
}
