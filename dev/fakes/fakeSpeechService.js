export function createFakeSpeechService() {
    const service = {
        spokenTexts: [],
        stopCount: 0,
        async speak(text) {
            service.spokenTexts.push(text);
        },
        async stop() {
            service.stopCount += 1;
        },
    };
    return service;
}
