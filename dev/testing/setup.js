import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { apiServer } from './api';
import { resetAppState } from './appState';
import { setFontScale } from './fontScale';
import { items as secureStoreItems } from './nativeMocks/expoSecureStore';
import { setDeviceOnline } from './nativeMocks/netInfo';

configure({ asyncUtilTimeout: 10_000 });

let consoleMessages;

function recordConsoleMessage(...args) {
    const message = format(...args);
    // Tests run the real asynchronous stack (HTTP, storage, animations), which updates at any time.
    if (!message.includes('not wrapped in act(')) {
        consoleMessages.push(message);
    }
}

beforeAll(() => apiServer.listen());

beforeEach(async () => {
    consoleMessages = [];
    jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
    resetAppState();
    setFontScale(1);
    setDeviceOnline(true);
    secureStoreItems.clear();
    await AsyncStorage.clear();
    jest.clearAllMocks();
});

afterEach(() => {
    cleanup();
    jest.useRealTimers();
    apiServer.resetHandlers();
    if (consoleMessages.length > 0) {
        throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
    }
});

afterAll(() => apiServer.close());
