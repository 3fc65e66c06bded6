import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { setUpContent } from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { useMapPreferenceStore } from '../../../stores/mapPreferenceStore';
import { useSettingsStore } from '../../../stores/settingsStore';
import { darkColors } from '../../../theme/colors';
import { AboutScreen } from '../AboutScreen';
import { SettingsScreen } from '../SettingsScreen';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function renderSettings() {
    const rendered = await renderScreen(SettingsScreen);
    await screen.findByText('North Campus');
    return rendered;
}

async function chooseOption(rowTitle, optionName) {
    fireEvent.press(screen.getByText(rowTitle));
    fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

beforeEach(setUpContent);

test('SettingsScreen stores the default campus', async () => {
    await renderSettings();
    await chooseOption('Default campus', /Harbor Campus/);

    expect(useSettingsStore.getState().campusId).toBe('harbor');
});

test.each([1, 2])(
    'SettingsScreen stores the temperature units at font scale %d',
    async fontScale => {
        setFontScale(fontScale);
        await renderSettings();
        await chooseOption('Temperature', 'Celsius');

        expect(useSettingsStore.getState().units).toBe('C');
        expect(screen.getByRole('button', { name: 'Celsius' })).toBeOnTheScreen();
    },
);

test('SettingsScreen stores the step-free preference', async () => {
    await renderSettings();

    fireEvent(screen.getByLabelText('Step-free routes'), 'valueChange', true);

    expect(useMapPreferenceStore.getState().isStepFree).toBe(true);
});

test('SettingsScreen applies the dark appearance at once', async () => {
    await renderSettings();
    await chooseOption('Appearance', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
        color: darkColors.text,
    });
});

test.each([
    ['Clear', undefined],
    ['Cancel', ['cached']],
])(
    'pressing %s in the clear cache dialog leaves the cached data as %j',
    async (buttonName, expectedData) => {
        const { queryClient } = await renderSettings();
        queryClient.setQueryData(['albums'], ['cached']);

        fireEvent.press(screen.getByText('Clear cache'));
        await fireEventAsync.press(await screen.findByRole('button', { name: buttonName }));

        expect(queryClient.getQueryData(['albums'])).toEqual(expectedData);
    },
);

test.each([1, 2])('AboutScreen shows the app version at font scale %d', async fontScale => {
    setFontScale(fontScale);
    await renderScreen(AboutScreen);

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test("AboutScreen opens a data source's licence", async () => {
    const { services } = await renderScreen(AboutScreen);
    fireEvent.press(screen.getByRole('link', { name: /OpenStreetMap/ }));

    expect(services.linking.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});
