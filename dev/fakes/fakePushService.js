const POLL_INTERVAL_MS = 1000;

function generatePushToken() {
    return `fake-${Math.random().toString(36).slice(2)}`;
}

/**
 * Emits messages on demand. With `apiUrl`, it also receives what that dev server's worker sent to
 * its token, so the real recipient selection decides what arrives.
 */
export function createFakePushService({ apiUrl } = {}) {
    const messageListeners = new Set();
    const tokenListeners = new Set();
    let permissionStatus = 'granted';
    let promptResult = 'granted';
    let registrationError = null;

    async function pollGateway() {
        const url = `${apiUrl}/dev/push/${service.pushToken}/take-messages`;
        // The dev server may be restarting. It keeps the messages for the next poll.
        const messages = await fetch(url, { method: 'POST' })
            .then(response => (response.ok ? response.json() : []))
            .catch(() => []);
        messages.forEach(({ data }) => service.emitMessage(data));
    }

    const service = {
        pushToken: generatePushToken(),
        receivedMessages: [],

        async getPermissionStatus() {
            return permissionStatus;
        },
        async requestPermission() {
            if (permissionStatus === 'undetermined') permissionStatus = promptResult;
            return permissionStatus;
        },
        async register() {
            if (registrationError) throw registrationError;
            return { pushToken: service.pushToken, platform: 'ios' };
        },
        onToken(listener) {
            tokenListeners.add(listener);
            return () => tokenListeners.delete(listener);
        },
        onMessage(listener) {
            messageListeners.add(listener);
            const timer = apiUrl && setInterval(pollGateway, POLL_INTERVAL_MS);
            return () => {
                messageListeners.delete(listener);
                clearInterval(timer);
            };
        },

        emitMessage(data, { isTapped = false } = {}) {
            if (!isTapped) service.receivedMessages.push(data);
            messageListeners.forEach(listener => listener({ data, isTapped }));
        },
        rotateToken() {
            service.pushToken = generatePushToken();
            tokenListeners.forEach(listener => listener(service.pushToken));
        },
        /** `nextPromptResult` is the user's answer when `status` is "undetermined". */
        setPermissionStatus(status, nextPromptResult = 'granted') {
            permissionStatus = status;
            promptResult = nextPromptResult;
        },
        setRegistrationError(error) {
            registrationError = error;
        },
    };
    return service;
}
