export function createFakeHapticsService() {
    const events = [];
    const createRecorder = event => async () => {
        events.push(event);
    };
    return {
        events,
        notifySuccess: createRecorder('success'),
        notifyWarning: createRecorder('warning'),
        notifySelection: createRecorder('selection'),
    };
}
