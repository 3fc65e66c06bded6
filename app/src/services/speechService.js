import * as Speech from 'expo-speech';

export function createSpeechService() {
    return {
        /** Interrupts the current utterance, because an earlier instruction is out of date. */
        async speak(text) {
            await Speech.stop();
            // Instructions are English on every device. A separate iOS audio session ducks music.
            Speech.speak(text, { language: 'en', useApplicationAudioSession: false });
        },
        stop: () => Speech.stop(),
    };
}
