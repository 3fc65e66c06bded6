import { DEV_API_KEY_HEADERS } from '../fakes/devApiKey';

const ID_PREFIX = 'dev-control-';

const EMERGENCY = {
    campusId: 'north',
    severity: 'emergency',
    category: 'safety',
    title: 'Gas leak: avoid Science Hall',
    body: 'Leave Science Hall now and keep at least 300 feet away. Do not use lighters or light switches. Firefighters are on their way.',
};

const ADVISORY = {
    severity: 'advisory',
    category: 'weather',
    title: 'Thunderstorms expected this afternoon',
    body: 'Go indoors when you hear thunder. Outdoor events are paused.',
};

async function requestApi({ apiUrl }, method, path, body) {
    const response = await fetch(apiUrl + path, {
        method,
        headers: { ...DEV_API_KEY_HEADERS, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    });
    const result = await response.json();
    if (!response.ok) throw new Error(result.message);
    return result;
}

async function publishAlert(services, alert, durationS) {
    const expiresAt = new Date(Date.now() + durationS * 1000).toISOString();
    const path = `/admin/alerts/${ID_PREFIX}${Date.now()}`;
    const { delivery } = await requestApi(services, 'PUT', path, { ...alert, expiresAt });
    return `Published to ${delivery.recipientCount} registered device(s)`;
}

async function cancelAlerts(services) {
    const alerts = await requestApi(services, 'GET', '/alerts');
    for (const { id, status } of alerts) {
        if (id.startsWith(ID_PREFIX) && status === 'active') {
            const message = 'The danger has passed. All buildings are open.';
            await requestApi(services, 'POST', `/admin/alerts/${id}/cancel`, { message });
        }
    }
}

function tapLastNotification({ push }) {
    const data = push.receivedMessages.at(-1);
    if (!data) throw new Error('no notification has arrived yet');
    push.emitMessage(data, { isTapped: true });
}

export const alertControls = [
    { label: 'Send an emergency', run: ({ services }) => publishAlert(services, EMERGENCY, 3600) },
    {
        label: 'Send a 30 s advisory to North',
        run: ({ services }) => publishAlert(services, { ...ADVISORY, campusId: 'north' }, 30),
    },
    {
        label: 'Send an advisory to Harbor',
        run: ({ services }) => publishAlert(services, { ...ADVISORY, campusId: 'harbor' }, 3600),
    },
    { label: 'Cancel sent alerts', run: ({ services }) => cancelAlerts(services) },
    { label: 'Tap the last notification', run: ({ services }) => tapLastNotification(services) },
    {
        label: 'Deny push permission',
        run({ services }) {
            services.push.setPermissionStatus('denied');
            return 'Push is denied from the next time that the app returns to the foreground';
        },
    },
];
