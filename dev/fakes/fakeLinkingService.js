import { buildEmailUrl, buildPhoneUrl, isOpenableUrl } from '../../app/src/lib/externalUrls';

/** Records URLs in `openedUrls` instead of leaving the app. */
export function createFakeLinkingService() {
    let canPlaceCalls = true;
    const service = {
        openedUrls: [],
        settingsOpenCount: 0,
        async openUrl(url) {
            const canOpenUrl = isOpenableUrl(url) && (canPlaceCalls || !url.startsWith('tel:'));
            if (canOpenUrl) {
                service.openedUrls.push(url);
            }
            return canOpenUrl;
        },
        placeCall: phone => service.openUrl(buildPhoneUrl(phone)),
        composeEmail: address => service.openUrl(buildEmailUrl(address)),
        async openSettings() {
            service.settingsOpenCount += 1;
        },
        setCanPlaceCalls(nextCanPlaceCalls) {
            canPlaceCalls = nextCanPlaceCalls;
        },
    };
    return service;
}
