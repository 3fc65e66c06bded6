import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { API_URL, PREVIEW_URL } from './e2e/support/addresses';

const SERVER_START_TIMEOUT_MS = 600_000;

const previewServer = {
    command: `node scripts/servePreviewExport.mjs ${new URL(PREVIEW_URL).port}`,
    url: PREVIEW_URL,
    timeout: SERVER_START_TIMEOUT_MS,
};

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql://postgres@127.0.0.1');
databaseUrl.pathname = 'campus_guide_e2e';

const apiServer = {
    command: `server/.venv/bin/python dev/server/main.py --reset --port ${new URL(API_URL).port} --public-url ${API_URL}`,
    env: { DATABASE_URL: databaseUrl.href },
    url: `${API_URL}/health/worker`,
    timeout: SERVER_START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
};

const findChromiumPath = () => execSync('command -v chromium', { encoding: 'utf8' }).trim();

const scenarioOptions = { contextOptions: { reducedMotion: 'reduce' } };

export default defineConfig({
    testDir: 'e2e',
    outputDir: `test-results/api-${new URL(API_URL).port}`,
    // The tests share one server, whose alerts and bus feed they change.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/Chicago',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH || findChromiumPath(),
            // The preview's map needs WebGL, which a machine without a GPU renders in software.
            args: ['--enable-unsafe-swiftshader', '--disable-quic'],
        },
    },
    projects: [
        { name: 'accessibility', testMatch: '*.audit.js', use: scenarioOptions },
        { name: 'flows', testMatch: '*.spec.js' },
        { name: 'benchmark', testMatch: '*.benchmark.js', timeout: 900_000 },
        {
            name: 'screenshots',
            testMatch: '*.capture.js',
            use: { ...scenarioOptions, deviceScaleFactor: 2 },
        },
    ],
    webServer: [
        ...(process.env.E2E_PREVIEW_URL ? [] : [previewServer]),
        ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ],
});
