import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { Alert } from 'react-native';

import { registerApp } from '../../app/registerApp';
import { createDeviceServices } from '../../app/src/services/createDeviceServices';
import { controlGroups, runControl } from '../controls';
import { createFakePushService } from '../fakes/fakePushService';

// The dev API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;

const services = { ...createDeviceServices({ apiUrl }), push: createFakePushService({ apiUrl }) };

registerDevMenuItems(
    controlGroups
        .flatMap(group => group.controls)
        .filter(control => !control.isPreviewOnly)
        .map(control => ({
            name: control.label,
            shouldCollapse: true,
            callback: async () => Alert.alert(await runControl(control, services)),
        })),
);

registerApp(services);
