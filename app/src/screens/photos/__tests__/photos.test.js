import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { stubApi } from '../../../../../dev/testing/api';
import { setUpContent } from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { AlbumScreen } from '../AlbumScreen';
import { PhotosScreen } from '../PhotosScreen';
import { PhotoViewerScreen } from '../PhotoViewerScreen';

async function renderViewer() {
    const rendered = await renderScreen(PhotoViewerScreen, {
        params: { albumId: 'autumn', photoId: 'library' },
    });
    await screen.findByText('2 of 3');
    return rendered;
}

const getButton = name => screen.getByRole('button', { name });

beforeEach(setUpContent);

test.each([1, 2])('PhotosScreen opens the pressed album at font scale %d', async fontScale => {
    setFontScale(fontScale);
    const { getCurrentRoute } = await renderScreen(PhotosScreen);

    fireEvent.press(await screen.findByRole('button', { name: '3 photos' }));

    expect(getCurrentRoute()).toEqual({ name: 'Album', params: { albumId: 'autumn' } });
});

test('PhotosScreen shows an empty state when there are no albums', async () => {
    stubApi('GET /albums', []);
    await renderScreen(PhotosScreen);

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test.each([1, 2])(
    'AlbumScreen opens the viewer on the pressed photo at font scale %d',
    async fontScale => {
        setFontScale(fontScale);
        const { getCurrentRoute } = await renderScreen(AlbumScreen, {
            params: { albumId: 'autumn' },
        });

        fireEvent.press(await screen.findByRole('button', { name: 'Pier' }));

        expect(getCurrentRoute()).toEqual({
            name: 'PhotoViewer',
            params: { albumId: 'autumn', photoId: 'pier' },
        });
    },
);

test('AlbumScreen says when the album was removed', async () => {
    await renderScreen(AlbumScreen, { params: { albumId: 'removed' } });

    expect(await screen.findByText('Album unavailable')).toBeOnTheScreen();
});

test('the viewer advances the caption and counter, and stops at the last photo', async () => {
    await renderViewer();

    await fireEventAsync.press(getButton('Next photo'));

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Pier')).toBeOnTheScreen();
    expect(getButton('Next photo')).toBeDisabled();
});

test.each([1, 2])(
    'the viewer shares the full-size photo on screen at font scale %d',
    async fontScale => {
        setFontScale(fontScale);
        const { services } = await renderViewer();

        await fireEventAsync.press(getButton('Share photo'));

        expect(services.sharing.sharedPhotoUrls).toEqual(['https://images.example/Library.jpg']);
    },
);

test('the viewer disables sharing offline', async () => {
    const { services } = await renderViewer();

    act(() => services.network.setOnline(false));

    expect(getButton('Share photo')).toBeDisabled();
});

test('the viewer reports a failed download', async () => {
    const { services } = await renderViewer();
    jest.spyOn(services.sharing, 'sharePhoto').mockRejectedValue(new Error('status 404'));

    await fireEventAsync.press(getButton('Share photo'));

    expect(screen.getByText(/Couldn't share this photo/)).toBeOnTheScreen();
});

test('PhotoViewerScreen says when the photo was removed', async () => {
    await renderScreen(PhotoViewerScreen, { params: { albumId: 'autumn', photoId: 'removed' } });

    expect(await screen.findByText('Photo unavailable')).toBeOnTheScreen();
});
