import { expect } from '@playwright/test';

export const allowLocation = services => services.location.setPermissionStatus('granted');

/** Waits until the visible map has drawn its data and its camera has stopped. */
export async function waitForMap({ app, page }) {
    await app.waitForRequests();
    await expect(page.getByTestId('campus-map').last()).toHaveAttribute('data-idle', 'true', {
        timeout: 20_000,
    });
}

export async function searchBuildings(page, text) {
    await page.getByRole('button', { name: 'Search by building' }).click();
    await page.getByRole('searchbox').fill(text);
}

/** Returns a promise for the next walking route that the server sends to the app. */
export async function waitForWalkingRoute(page, options) {
    const isRoute = response => new URL(response.url()).pathname === '/route' && response.ok();
    return (await page.waitForResponse(isRoute, options)).json();
}

export function moveUser(app, coordinates) {
    return app.evaluateServices(({ location }, value) => location.moveTo(value), coordinates);
}
