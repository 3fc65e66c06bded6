import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import {
    buildContentTimestamp,
    buildWeather,
    setUpContent,
} from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { advanceTime } from '../../../../../dev/testing/interactions';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { MINUTE_MS } from '../../../lib/dateTime';
import { WeatherScreen } from '../WeatherScreen';

async function advanceMinutes(minuteCount) {
    for (let index = 0; index < minuteCount; index += 1) {
        await advanceTime(MINUTE_MS);
    }
}

async function renderWeather(options) {
    const rendered = await renderScreen(WeatherScreen, options);
    await screen.findByText('North Campus');
    return rendered;
}

beforeEach(setUpContent);

test('acceptance 10: with units set to F, 20 °C shows as 68°', async () => {
    await renderDeviceApp({
        url: 'campusguide://weather',
        settings: { campusId: 'north', hasCompletedOnboarding: true, units: 'C' },
    });
    await screen.findByText('20°');

    fireEvent.press(screen.getByRole('radio', { name: '°F' }));

    expect(await screen.findByText('68°')).toBeOnTheScreen();
});

test("WeatherScreen defaults to the unit of the device's region", async () => {
    const services = createFakeServices();
    services.locale.setRegionCode('DE');
    await renderWeather({ services });

    expect(screen.getByText('High 23° · Low 14°')).toBeOnTheScreen();
});

test("WeatherScreen labels forecast hours in the campus's time zone", async () => {
    const hour = {
        time: '2027-01-11T17:00:00Z',
        tempC: 10,
        condition: 'Clear',
        conditionCode: 0,
        isDay: true,
    };
    stubApi('GET /weather', [buildWeather({ campusId: 'harbor', hourlyForecast: [hour] })]);
    await renderWeather();

    expect(screen.getByText('Noon')).toBeOnTheScreen();
});

test('WeatherScreen shows the other campuses when one has no reading', async () => {
    await renderWeather();

    expect(screen.getByText('68°')).toBeOnTheScreen();
    expect(screen.getByText('No weather reading right now')).toBeOnTheScreen();
});

test('WeatherScreen labels a stale reading with its age', async () => {
    stubApi('GET /weather', [buildWeather({ fetchedAt: buildContentTimestamp(-52) })]);
    await renderWeather();

    expect(screen.getByText('Out of date · updated 52 min ago')).toBeOnTheScreen();
});

test('WeatherScreen refetches when the reading becomes 30 minutes old', async () => {
    stubApi('GET /weather', [buildWeather({ fetchedAt: buildContentTimestamp(-27) })]);
    await renderWeather();
    const requests = stubApi('GET /weather', [buildWeather({ tempC: 25 })]);

    await advanceMinutes(2);
    expect(requests).toHaveLength(0);
    await advanceMinutes(2);

    expect(await screen.findByText('77°')).toBeOnTheScreen();
});

test('WeatherScreen waits 5 minutes between requests while the answer stays stale', async () => {
    const requests = stubApi('GET /weather', [
        buildWeather({ fetchedAt: buildContentTimestamp(-52) }),
    ]);
    await renderWeather();

    await advanceMinutes(7);

    expect(requests).toHaveLength(2);
});

test('WeatherScreen waits 5 minutes between requests while the server fails', async () => {
    const requests = stubApiError('GET /weather');
    await renderScreen(WeatherScreen);
    await screen.findByText('Something went wrong');

    await advanceMinutes(7);

    expect(requests).toHaveLength(2);
});

test("WeatherScreen links to the data's source", async () => {
    const { services } = await renderWeather();

    fireEvent.press(screen.getByRole('link', { name: 'Weather data by Example' }));

    expect(services.linking.openedUrls).toEqual(['https://weather.example/']);
});

test('WeatherScreen keeps its content at 200% text size', async () => {
    setFontScale(2);
    await renderWeather();

    expect(screen.getByText('68°')).toBeOnTheScreen();
    expect(screen.getByText('High 73° · Low 57°')).toBeOnTheScreen();
});
