import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import * as Speech from 'expo-speech';
import { createKeepAwakeService } from '../keepAwakeService';
import { createLocationService } from '../locationService';
import { createSpeechService } from '../speechService';

const buildDeviceLocation = accuracy => ({ coords: { latitude: 38, longitude: -96, accuracy } });

describe('locationService', () => {
    it('reports a denial that cannot be asked again', async () => {
        const permission = { status: 'denied', canAskAgain: false };
        jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({
            ...permission,
            granted: false,
        });
        expect(await createLocationService().requestPermission()).toEqual(permission);
    });

    it('reads the permission without a prompt', async () => {
        expect((await createLocationService().getPermission()).status).toBe('undetermined');
        expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    });

    it('reports watched fixes as [lng, lat]', async () => {
        const onFix = jest.fn();
        await createLocationService().watchFixes(onFix);
        const [, reportLocation] = jest.mocked(Location.watchPositionAsync).mock.lastCall;
        reportLocation(buildDeviceLocation(8));
        expect(onFix).toHaveBeenCalledWith({ coordinates: [-96, 38], accuracyM: 8 });
    });

    it('uses a recent fix without waiting for a new one', async () => {
        jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValueOnce(
            buildDeviceLocation(8),
        );
        expect((await createLocationService().getCurrentFix()).accuracyM).toBe(8);
        expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
    });

    it('treats an unknown accuracy as the worst', async () => {
        jest.mocked(Location.getCurrentPositionAsync).mockResolvedValueOnce(
            buildDeviceLocation(null),
        );
        expect((await createLocationService().getCurrentFix()).accuracyM).toBe(Infinity);
    });
});

describe('speechService', () => {
    it('stops the current utterance before speaking', async () => {
        const pendingSpeech = createSpeechService().speak('Turn left');
        expect(Speech.stop).toHaveBeenCalled();
        expect(Speech.speak).not.toHaveBeenCalled();
        await pendingSpeech;
        expect(Speech.speak).toHaveBeenCalledWith(
            'Turn left',
            expect.objectContaining({ language: 'en' }),
        );
    });
});

describe('keepAwakeService', () => {
    it('deactivates the tag that it activated', async () => {
        const service = createKeepAwakeService();
        await service.activate();
        await service.deactivate();
        expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['guidance']]);
        expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['guidance']]);
    });
});
