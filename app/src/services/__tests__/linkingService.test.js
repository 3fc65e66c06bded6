import * as Linking from 'expo-linking';

import { createLinkingService } from '../linkingService';

const linking = createLinkingService();

const rejectNextOpen = () => Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

test('openUrl does not pass another scheme to the system', async () => {
    expect(await linking.openUrl('intent://scan')).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
});

test('placeCall opens the tel: URL of a displayed number', async () => {
    expect(await linking.placeCall('(312) 555-0100')).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:3125550100');
});

test('placeCall resolves true when the user cancels the system prompt', async () => {
    rejectNextOpen();

    expect(await linking.placeCall('911')).toBe(true);
});

test('placeCall resolves false when the device has no phone app', async () => {
    rejectNextOpen();
    Linking.canOpenURL.mockResolvedValueOnce(false);

    expect(await linking.placeCall('911')).toBe(false);
});

test('composeEmail resolves false when the device has no mail app', async () => {
    rejectNextOpen();

    expect(await linking.composeEmail('a@b.example')).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith('mailto:a@b.example');
});
