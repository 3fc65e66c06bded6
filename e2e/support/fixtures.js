import { test as baseTest, expect } from '@playwright/test';

import { API_URL } from './addresses';
import { PreviewDriver } from './PreviewDriver';

// Messages of the browser and of libraries that concern the web target only.
const IGNORED_MESSAGE_PATTERNS = [
    /^Failed to load resource/,
    /GL Driver Message|software WebGL/,
    /props\.pointerEvents is deprecated/,
    /"shadow\*" style props are deprecated/,
    /`useNativeDriver` is not supported/,
    /Reduced motion setting is enabled/,
    /^Blocked aria-hidden on an element/,
];

export const test = baseTest.extend({
    // Fails the test on an uncaught exception, a console error or a console warning.
    app: async ({ page }, provideFixture) => {
        const messages = [];
        page.on('pageerror', error => messages.push(error.stack || error.message));
        page.on('console', message => {
            if (['error', 'warning'].includes(message.type())) {
                messages.push(message.text());
            }
        });
        // Keeps a running Metro from reloading the page when a file changes.
        await page.routeWebSocket(/\/(hot|message)\b/, () => {});

        await provideFixture(new PreviewDriver(page, API_URL));

        await page.unrouteAll({ behavior: 'ignoreErrors' });
        const isIgnored = text => IGNORED_MESSAGE_PATTERNS.some(pattern => pattern.test(text));
        expect(messages.filter(text => !isIgnored(text))).toEqual([]);
    },
});

export { expect };
