import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

// The library's mock lacks these event types, which its native module has.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
    CameraChanged: 'CameraChanged',
    MapLoadingError: 'MapLoadingError',
});
