import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setUpContent } from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { pressControl } from '../../../../../dev/testing/interactions';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function launchOffline() {
    const services = createFakeServices();
    services.network.setOnline(false);
    await renderApp({ services, settings: null });
    return services;
}

beforeEach(setUpContent);

test.each([1, 2])(
    'first launch opens Home on the chosen campus at font scale %d',
    async fontScale => {
        setFontScale(fontScale);
        await renderApp({ settings: null });

        fireEvent.press(await screen.findByRole('radio', { name: /Harbor Campus/ }));
        await pressControl('Continue');
        await pressControl('Turn on emergency alerts');

        expect(
            await screen.findByRole('button', { name: 'Harbor Campus, change campus' }),
        ).toBeOnTheScreen();
    },
);

test('an offline first launch lists the campuses once it connects', async () => {
    const services = await launchOffline();
    await screen.findByText("You're offline");

    act(() => services.network.setOnline(true));

    expect(await screen.findByRole('radio', { name: /North Campus/ })).toBeChecked();
});

test('an offline first launch reaches Emergency', async () => {
    await launchOffline();

    await pressControl('Emergency');

    expect(await screen.findByRole('heading', { name: 'Emergency' })).toBeOnTheScreen();
});

test('an offline first launch reaches Home', async () => {
    await launchOffline();

    await pressControl('Choose later');
    await pressControl('Not now');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
