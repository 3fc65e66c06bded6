import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createSharingService } from '../sharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const PHOTO_URL = 'https://images.example/quad.jpg';
const sharingService = createSharingService();

afterEach(() => jest.restoreAllMocks());

test("shareLink passes the address in the field that the platform's share sheet reads", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharingService.shareLink({ title: 'Clock tower', url: 'https://news.example/tower' });

    const [content] = share.mock.calls[0];
    expect(content[Platform.select({ ios: 'url', android: 'message' })]).toBe(
        'https://news.example/tower',
    );
});

test('sharePhoto shares the downloaded file', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockResolvedValue({
        uri: 'file:///cache/shared-photo/quad.jpg',
    });

    await sharingService.sharePhoto(PHOTO_URL);

    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/shared-photo/quad.jpg');
});

test('sharePhoto aborts a download after 15 s and shares nothing', async () => {
    jest.useFakeTimers();
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(
        (url, directory, { signal }) =>
            new Promise((resolve, reject) =>
                signal.addEventListener('abort', () => reject(new Error('aborted'))),
            ),
    );

    const sharePromise = sharingService.sharePhoto(PHOTO_URL);
    jest.advanceTimersByTime(15_000);

    await expect(sharePromise).rejects.toThrow('aborted');
    expect(Sharing.shareAsync).not.toHaveBeenCalled();
});
