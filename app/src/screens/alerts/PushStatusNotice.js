import { Notice } from '../../components/Notice';
import { usePushStatus } from '../../hooks/usePushStatus';
import { useServices } from '../../hooks/useServices';

/** Says why emergency notifications cannot arrive, or renders nothing when they can. */
export function PushStatusNotice() {
    const { linking } = useServices();
    const { problem, requestPermission, retryRegistration } = usePushStatus();
    const offMessage = "Notifications are off, so you won't be told about emergencies.";
    const noticeProps = {
        undetermined: {
            message: offMessage,
            actionLabel: 'Turn on',
            onActionPress: requestPermission,
        },
        denied: {
            message: offMessage,
            actionLabel: 'Open Settings',
            onActionPress: () => linking.openSettings(),
        },
        failed: {
            message: "We couldn't set up emergency notifications on this phone.",
            actionLabel: 'Try again',
            onActionPress: retryRegistration,
        },
        unsupported: {
            message: "This device can't receive notifications. Alerts still show here.",
        },
    }[problem];

    return noticeProps ? <Notice icon="notifications-off-outline" {...noticeProps} /> : null;
}
