import * as Linking from 'expo-linking';

import { buildEmailUrl, buildPhoneUrl, isOpenableUrl } from '../lib/externalUrls';

/** Resolves false when `url` is not http(s), tel or mailto, or when no app opens it. */
async function openUrl(url) {
    if (!isOpenableUrl(url)) {
        return false;
    }
    try {
        await Linking.openURL(url);
        return true;
    } catch {
        return false;
    }
}

/** Resolves false when the device cannot place calls. */
async function placeCall(phone) {
    const url = buildPhoneUrl(phone);
    // iOS rejects openURL when the user cancels the call prompt, which is not a failure.
    return (await openUrl(url)) || Linking.canOpenURL(url).catch(() => false);
}

export function createLinkingService() {
    return {
        openUrl,
        placeCall,
        composeEmail: address => openUrl(buildEmailUrl(address)),
        openSettings: () => Linking.openSettings(),
    };
}
