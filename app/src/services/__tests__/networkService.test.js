import { setDeviceOnline } from '../../../../dev/testing/nativeMocks/netInfo';
import { createNetworkService } from '../networkService';

test.each([
    [true, true],
    [false, false],
    [null, true],
])('subscribe reports isConnected %p as isOnline %p', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    const unsubscribe = createNetworkService().subscribe(listener);

    setDeviceOnline(isConnected);
    unsubscribe();

    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
