import { stubApi } from './api';
import { CAMPUSES } from './campuses';
import { buildTimestamp } from './timestamps';

/** Monday 11 January 2027, 9:40 AM on North Campus. */
export const CONTENT_TEST_TIME = Date.parse('2027-01-11T15:40:00Z');

/** Returns the ISO timestamp that is `minuteCount` minutes after CONTENT_TEST_TIME. */
export function buildContentTimestamp(minuteCount) {
    return buildTimestamp(minuteCount * 60_000, CONTENT_TEST_TIME);
}

export function buildWeather(overrides) {
    return {
        campusId: 'north',
        tempC: 20,
        condition: 'Cloudy',
        conditionCode: 3,
        isDay: true,
        highC: 23,
        lowC: 14,
        hourlyForecast: [],
        fetchedAt: buildContentTimestamp(-5),
        attribution: { text: 'Weather data by Example', url: 'https://weather.example/' },
        ...overrides,
    };
}

export function buildArticle(overrides) {
    return {
        id: 'clock-tower',
        campusId: 'north',
        title: 'Clock tower reopens',
        summary: 'The bells are back.',
        body: 'The scaffolding is gone.\n\nTours start on Monday.',
        imageUrl: 'https://images.example/tower.jpg',
        publishedAt: buildContentTimestamp(-120),
        url: 'https://news.example/clock-tower',
        ...overrides,
    };
}

export function buildEvent(overrides) {
    return {
        id: 'club-fair',
        campusId: 'north',
        title: 'Spring club fair',
        start: '2027-01-11T18:00:00Z',
        end: '2027-01-11T20:00:00Z',
        isAllDay: false,
        location: 'Student Union',
        buildingId: 'north-uni',
        description: 'Meet 120 clubs.',
        ...overrides,
    };
}

function buildAlbum(overrides) {
    const photos = ['Quad', 'Library', 'Pier'].map(caption => ({
        id: caption.toLowerCase(),
        url: `https://images.example/${caption}.jpg`,
        thumbnailUrl: `https://images.example/${caption}-small.jpg`,
        caption,
    }));
    return { id: 'autumn', title: 'Autumn on campus', photos, ...overrides };
}

export function buildPage(items, nextCursor = null) {
    return { items, nextCursor };
}

/** Starts the clock at CONTENT_TEST_TIME, and stubs the campus list and one item of each kind. */
export function setUpContent() {
    jest.useFakeTimers({ now: CONTENT_TEST_TIME, advanceTimers: true });
    stubApi('GET /campuses', CAMPUSES);
    stubApi('GET /weather', [buildWeather()]);
    stubApi('GET /news', buildPage([buildArticle()]));
    stubApi('GET /news/clock-tower', buildArticle());
    stubApi('GET /events', buildPage([buildEvent()]));
    stubApi('GET /events/club-fair', buildEvent());
    stubApi('GET /albums', [buildAlbum()]);
}
