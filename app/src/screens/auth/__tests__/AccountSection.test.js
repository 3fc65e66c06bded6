import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stubApi, stubApiOffline } from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import { buildStudent } from '../../../../../dev/testing/directoryBuilders';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { AccountSection } from '../AccountSection';

const user = buildStudent();

async function renderSignOutDialog() {
    stubApi('GET /me', user);
    const result = await renderScreen(AccountSection, { authSession: buildAuthSession() });
    await screen.findByText(user.name);
    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await screen.findByText('Sign out?');
    return result;
}

test('opens SignIn when signed out', async () => {
    const { getCurrentRoute } = await renderScreen(AccountSection);
    fireEvent.press(screen.getByRole('button', { name: /Sign in/ }));

    expect(getCurrentRoute().name).toBe('SignIn');
});

test("shows the user's name, role and address", async () => {
    stubApi('GET /me', user);
    await renderScreen(AccountSection, { authSession: buildAuthSession() });

    expect(await screen.findByText(user.name)).toBeVisible();
    expect(screen.getByText(`Student · ${user.email}`)).toBeVisible();
});

test('stays signed in when the user cannot be loaded', async () => {
    const requests = stubApiOffline('GET /me');
    await renderScreen(AccountSection, { authSession: buildAuthSession() });
    await waitFor(() => expect(requests).toHaveLength(1));

    expect(screen.getByText('Signed in')).toBeVisible();
});

test('offers both sign-in and sign-out after expiry', async () => {
    const authSession = buildAuthSession({ expiresAt: '2020-01-01T00:00:00Z' });
    await renderScreen(AccountSection, { authSession });

    expect(screen.getByRole('button', { name: /Sign in again/ })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test("a confirmed sign-out erases the user's record from storage", async () => {
    const { services } = await renderSignOutDialog();
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).pop());

    await screen.findByText("You're signed out");
    expect(screen.queryByText(user.name)).toBeNull();
    expect([...services.storage.items.values()].join()).not.toMatch(user.name);
});

test('a cancelled sign-out keeps the sign-in', async () => {
    await renderSignOutDialog();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(screen.getByText(user.name)).toBeVisible();
});
