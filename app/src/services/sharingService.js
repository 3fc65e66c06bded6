import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

const DOWNLOAD_TIMEOUT_MS = 15_000;

async function shareLink({ title, url }) {
    // Android ignores `url`, and iOS shows a link preview only for it.
    await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, {
        subject: title,
    });
}

/** Downloads into an emptied cache directory, so only the last shared photo stays on disk. */
async function downloadPhoto(url) {
    const directory = new Directory(Paths.cache, 'shared-photo');
    if (directory.exists) {
        directory.delete();
    }
    directory.create();

    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
        // With a directory as the destination, the response headers determine the file extension.
        return await File.downloadFileAsync(url, directory, {
            idempotent: true,
            signal: controller.signal,
        });
    } finally {
        clearTimeout(timeoutId);
    }
}

async function sharePhoto(url) {
    const file = await downloadPhoto(url);
    await Sharing.shareAsync(file.uri);
}

export function createSharingService() {
    return { shareLink, sharePhoto };
}
