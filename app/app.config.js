const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'edu.campusguide.app';

// Absolute, because dev/phone reuses this configuration from another directory.
const resolveAsset = fileName => path.join(__dirname, 'assets', fileName);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got '${apiUrl}'`);
}

module.exports = {
    name: 'Campus Guide',
    slug: 'campus-guide',
    scheme: 'campusguide',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: '1',
        config: { usesNonExemptEncryption: false },
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: 1,
        // A backup would copy the cached class schedule off the device.
        allowBackup: false,
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
        adaptiveIcon: {
            foregroundImage: resolveAsset('adaptive-icon.png'),
            monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
            backgroundColor: '#FFC247',
        },
        blockedPermissions: [
            // The system's new-contact form needs no access to the address book.
            'android.permission.READ_CONTACTS',
            'android.permission.WRITE_CONTACTS',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        '@rnmapbox/maps',
        [
            'expo-contacts',
            { contactsPermission: 'Campus Guide adds the people you choose to your contacts.' },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Campus Guide shows where you are on the map and guides you as you walk.',
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-notifications',
            {
                icon: resolveAsset('notification-icon.png'),
                color: '#A84F00',
                defaultChannel: 'alerts',
            },
        ],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        [
            'expo-splash-screen',
            {
                image: resolveAsset('splash-icon.png'),
                imageWidth: 200,
                backgroundColor: '#F4F6F8',
                dark: { backgroundColor: '#121212' },
            },
        ],
    ],
};
