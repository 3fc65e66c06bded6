import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { RemoteImage } from '../RemoteImage';

const IMAGE_URL = 'https://images.example/large.jpg';
const FALLBACK_URL = 'https://images.example/small.jpg';

function failImage() {
    fireEvent(screen.getByTestId('remote-image'), 'error', { nativeEvent: { error: 'not found' } });
}

test('RemoteImage shows a placeholder of the same size when the image is broken', async () => {
    await renderScreen(<RemoteImage uri={IMAGE_URL} style={{ width: 96, height: 80 }} />);
    failImage();

    expect(screen.getByTestId('image-placeholder').parent.parent).toHaveStyle({
        width: 96,
        height: 80,
    });
});

test('RemoteImage loads fallbackUri when uri is broken', async () => {
    await renderScreen(<RemoteImage uri={IMAGE_URL} fallbackUri={FALLBACK_URL} />);
    failImage();

    expect(screen.getByTestId('remote-image')).toHaveProp('source', [{ uri: FALLBACK_URL }]);
});

test('RemoteImage loads an image that failed offline again after reconnecting', async () => {
    const { services } = await renderScreen(<RemoteImage uri={IMAGE_URL} />);
    act(() => services.network.setOnline(false));
    failImage();
    act(() => services.network.setOnline(true));

    expect(screen.getByTestId('remote-image')).toBeOnTheScreen();
});
