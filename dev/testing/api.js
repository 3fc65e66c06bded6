import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import { TEST_API_URL } from '../fakes/createFakeServices';
import { isDeviceOnline } from './nativeMocks/netInfo';

const buildErrorResponse = (status, code) =>
    HttpResponse.json({ code, message: code, details: null }, { status });

function withDeviceConnection(resolver) {
    return info => (isDeviceOnline() ? resolver(info) : HttpResponse.error());
}

export const apiServer = setupServer(
    http.all(
        '*',
        withDeviceConnection(() => buildErrorResponse(503, 'request_not_stubbed')),
    ),
);

async function describeRequest({ request, params }) {
    const bodyText = await request.clone().text();
    return {
        url: request.url,
        params,
        searchParams: Object.fromEntries(new URL(request.url).searchParams),
        headers: Object.fromEntries(request.headers),
        body: bodyText ? JSON.parse(bodyText) : undefined,
    };
}

/**
 * Stubs an endpoint such as 'GET /news/:id'. `reply` is a JSON body, or a function that returns
 * a body or a Response. Returns an array that receives each request.
 */
export function stubApi(endpoint, reply) {
    const [method, path] = endpoint.split(' ');
    const requests = [];
    async function resolveRequest(info) {
        requests.push(await describeRequest(info));
        const result = typeof reply === 'function' ? await reply(info) : reply;
        return result instanceof Response ? result : HttpResponse.json(result);
    }
    apiServer.use(
        http[method.toLowerCase()](TEST_API_URL + path, withDeviceConnection(resolveRequest)),
    );
    return requests;
}

export function stubApiError(endpoint, status = 500, code = 'internal_error') {
    return stubApi(endpoint, () => buildErrorResponse(status, code));
}

export function stubApiOffline(endpoint) {
    return stubApi(endpoint, () => HttpResponse.error());
}

export function stubApiPending(endpoint) {
    return stubApi(endpoint, () => new Promise(() => {}));
}
