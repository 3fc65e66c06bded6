import * as Clipboard from 'expo-clipboard';

export function createClipboardService() {
    return { copyText: text => Clipboard.setStringAsync(text) };
}
