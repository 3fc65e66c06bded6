// Generates the native projects in a temporary directory, and checks what they ask of the user.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';
import { withTemporaryDirectory } from './temporaryDirectory.mjs';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const NODE_MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

const EXPECTED_ANDROID_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
    'NSContactsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
];

// Expo applies the plugin of dev/phone's expo-dev-client to every workspace. It adds this key, and a
// build phase that removes the key from release builds.
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const readText = (...segments) => fs.readFileSync(path.join(...segments), 'utf8');

function generateNativeProjects(temporaryDirectory) {
    // As in the workspace, node_modules is in the parent, so only dependencies are autolinked.
    const projectDirectory = path.join(temporaryDirectory, 'app');
    for (const fileName of ['app.config.js', 'assets', 'package.json']) {
        fs.cpSync(path.join(APP_DIRECTORY, fileName), path.join(projectDirectory, fileName), {
            recursive: true,
        });
    }
    fs.symlinkSync(NODE_MODULES_DIRECTORY, path.join(temporaryDirectory, 'node_modules'));
    runExpo(projectDirectory, ['prebuild', '--no-install']);
    return projectDirectory;
}

function readLibraryManifests() {
    const { dependencies } = JSON.parse(readText(APP_DIRECTORY, 'package.json'));
    return Object.keys(dependencies)
        .map(name =>
            path.join(NODE_MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'),
        )
        .filter(manifestPath => fs.existsSync(manifestPath))
        .map(manifestPath => readText(manifestPath));
}

/** Merges the permissions of `manifests` as Gradle does: all those requested, less the removed. */
function mergePermissions(manifests) {
    const tags = manifests.flatMap(manifest => manifest.match(/<uses-permission[^>]*>/g) ?? []);
    const getName = tag => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
    const removedNames = tags.filter(tag => tag.includes('tools:node="remove"')).map(getName);
    return [...new Set(tags.map(getName))].filter(name => !removedNames.includes(name)).sort();
}

function checkAndroidProject(projectDirectory) {
    const manifest = readText(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
    const permissions = mergePermissions([manifest, ...readLibraryManifests()]);
    console.log(`Android permissions: ${permissions.join(', ')}`);
    assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:scheme="campusguide"/);
}

function checkIosProject(projectDirectory) {
    const infoPlist = readText(projectDirectory, 'ios/CampusGuide/Info.plist');
    const usageStrings = [
        ...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g),
    ].filter(([, key]) => key !== DEBUG_ONLY_USAGE_KEY);
    const usageKeys = usageStrings.map(([, key]) => key).sort();
    console.log(`iOS usage strings: ${usageKeys.join(', ')}`);
    assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
    for (const [, key, text] of usageStrings) {
        assert.match(text, /^Campus Guide /, `${key} has a library's default text: '${text}'`);
    }
    assert.match(infoPlist, /<string>campusguide<\/string>/);

    const xcodeProject = readText(projectDirectory, 'ios/CampusGuide.xcodeproj/project.pbxproj');
    assert.match(xcodeProject, /Strip Local Network Keys for Release/);

    const entitlements = readText(projectDirectory, 'ios/CampusGuide/CampusGuide.entitlements');
    assert.match(entitlements, /aps-environment/);
    assert.match(entitlements, /usernotifications\.time-sensitive/);
}

function checkReleaseRejectsHttp() {
    const { stderr } = spawnSync(process.execPath, [path.join(APP_DIRECTORY, 'app.config.js')], {
        env: { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://api.university.example' },
        encoding: 'utf8',
    });
    assert.match(stderr, /must be an https URL in a release build, got 'http:/);
}

checkReleaseRejectsHttp();
await withTemporaryDirectory(temporaryDirectory => {
    const projectDirectory = generateNativeProjects(temporaryDirectory);
    checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
});
