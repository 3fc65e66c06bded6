import { expect } from '@playwright/test';

import { createFakeStorageService } from '../../dev/fakes/fakeStorageService';
import { seedStorage } from '../../dev/testing/seedStorage';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Returns localStorage items under the namespaces of dev/web/previewServices.js. */
async function buildStorageItems(storedState) {
    const storage = createFakeStorageService();
    const secureStorage = createFakeStorageService();
    await seedStorage({ storage, secureStorage }, storedState);
    return Object.fromEntries([
        ...[...storage.items].map(([key, text]) => [`storage/${key}`, text]),
        ...[...secureStorage.items].map(([key, text]) => [`secure/${key}`, text]),
    ]);
}

/** Drives the browser preview, its fakes and the dev API. It is the `app` fixture. */
export class PreviewDriver {
    #page;
    #launchScript;
    #pendingRequests = new Set();

    constructor(page, apiUrl) {
        this.#page = page;
        this.apiUrl = apiUrl;
        page.on('request', request => this.#pendingRequests.add(request));
        page.on('requestfinished', request => this.#pendingRequests.delete(request));
        page.on('requestfailed', request => this.#pendingRequests.delete(request));
    }

    /**
     * Starts the app at `path`. A second call is a restart: it keeps storage and resets the fakes.
     * `configureServices(services)` runs in the page, so it cannot use variables of the test.
     */
    async launch({ path = '/', isOffline = false, configureServices, ...storedState } = {}) {
        const settings = this.#launchScript ? null : {};
        const storageItems = await buildStorageItems({ settings, ...storedState });
        const seedScript = await this.#page.addInitScript(
            items => Object.assign(localStorage, items),
            storageItems,
        );
        await this.#launchScript?.dispose();
        this.#launchScript = await this.#page.addInitScript(`
            window.previewLaunchOptions = {
                apiUrl: ${JSON.stringify(this.apiUrl)},
                configureServices(services) {
                    services.network.setOnline(${!isOffline});
                    (${configureServices})?.(services);
                },
            };
        `);
        this.#pendingRequests.clear();
        await this.#page.goto(path);
        await seedScript.dispose();
        await this.#page.locator('#root > *').first().waitFor({ state: 'attached' });
    }

    /** Runs `callback(services, argument)` in the page and returns its result. */
    async evaluateServices(callback, argument) {
        const services = await this.#page.evaluateHandle(() => window.previewServices);
        return services.evaluate(callback, argument);
    }

    setOnline(isOnline) {
        return this.evaluateServices(({ network }, value) => network.setOnline(value), isOnline);
    }

    /**
     * Replaces the responses of the API paths that match `pathPattern`, where * is one segment.
     * `reply` is 'loading', 'error', 'offline', a status code, a JSON body, or a function from
     * the real body to a new one.
     */
    stubApi(pathPattern, reply) {
        const pathExpression = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
        const isMatch = url =>
            url.origin === this.apiUrl && pathExpression.test(decodeURIComponent(url.pathname));
        return this.#page.route(isMatch, route => this.#replyToRequest(route, reply));
    }

    async #replyToRequest(route, reply) {
        if (reply === 'loading') {
            this.#pendingRequests.delete(route.request());
        } else if (reply === 'offline') {
            await route.abort('internetdisconnected');
        } else if (reply === 'error' || typeof reply === 'number') {
            const status = reply === 'error' ? 500 : reply;
            const json = { code: 'stubbed_error', message: `Status ${status}`, details: null };
            await route.fulfill({ status, json, headers: CORS_HEADERS });
        } else {
            const json =
                typeof reply === 'function' ? reply(await (await route.fetch()).json()) : reply;
            await route.fulfill({ json, headers: CORS_HEADERS });
        }
    }

    /** Calls the dev API from the test, as in `requestApi('POST /dev/x', { data })`. */
    async requestApi(endpoint, options) {
        const [method, path] = endpoint.split(' ');
        const response = await this.#page.request.fetch(this.apiUrl + path, { method, ...options });
        await expect(response).toBeOK();
        const text = await response.text();
        return text ? JSON.parse(text) : null;
    }

    /** Waits until no request is in flight, apart from those stubbed as 'loading'. */
    waitForRequests() {
        const getPendingUrls = () =>
            [...this.#pendingRequests]
                .filter(request => request.url().startsWith(this.apiUrl))
                .map(request => request.url());
        return expect.poll(getPendingUrls).toEqual([]);
    }
}
