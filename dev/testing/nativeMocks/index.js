import './mapbox';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./netInfo'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
    require('./flashListLayout'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-contacts', () => require('./expoContacts'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-device', () => ({ __esModule: true, isDevice: true }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(async () => {}),
    selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-intent-launcher', () => ({
    startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
    canOpenURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
    openURL: jest.fn(async () => true),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'US' }]) }));
jest.mock('expo-location', () => require('./expoLocation'));
jest.mock('expo-notifications', () => require('./expoNotifications'));
jest.mock('expo-secure-store', () => require('./expoSecureStore'));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
