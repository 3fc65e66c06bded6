// Builds the release Hermes bundle of each phone, and checks its size and its sources.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli.mjs';
import { withTemporaryDirectory } from './temporaryDirectory.mjs';

const MAX_BUNDLE_SIZE_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'];
// Source map paths are relative to the repository root.
const UNSHIPPED_SOURCE_PATTERN = /^\/?(dev|e2e)\/|^\/?app\/.*__tests__\/|node_modules\/expo-dev-/;

function checkBundle(outputDirectory, platform) {
    const readJson = fileName => JSON.parse(fs.readFileSync(path.join(outputDirectory, fileName)));
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const sizeBytes = fs.statSync(path.join(outputDirectory, bundle)).size;
    const { sources } = readJson(`${bundle}.map`);
    console.log(`${platform}: ${sizeBytes} bytes, ${sources.length} modules`);

    assert.match(bundle, /\.hbc$/);
    assert.ok(sources.includes('/app/index.js'), `${platform} bundle lacks /app/index.js`);
    assert.deepEqual(
        sources.filter(source => UNSHIPPED_SOURCE_PATTERN.test(source)),
        [],
    );
    assert.ok(
        sizeBytes < MAX_BUNDLE_SIZE_BYTES,
        `${platform} bundle has ${sizeBytes} bytes, the limit is ${MAX_BUNDLE_SIZE_BYTES}`,
    );
}

await withTemporaryDirectory(outputDirectory => {
    runExpo(
        'app',
        [
            'export',
            ...PLATFORMS.flatMap(platform => ['--platform', platform]),
            '--source-maps',
            '--output-dir',
            outputDirectory,
        ],
        { EXPO_PUBLIC_API_URL: 'https://api.university.example' },
    );
    PLATFORMS.forEach(platform => checkBundle(outputDirectory, platform));
});
