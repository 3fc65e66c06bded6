import { formatEta, formatLaterArrivals, hasLayover, listUpcomingArrivals } from '../busArrivals';

const currentTime = Date.parse('2027-03-01T14:00:00Z');
const toTimestamp = offsetS => new Date(currentTime + offsetS * 1000).toISOString();

function listArrivals({ etaS = 300, ageS = 0, isFeedDelayed = false, hasPollFailed = false }) {
    const arrival = {
        arrivesAt: toTimestamp(etaS),
        departsAt: toTimestamp(etaS + 25),
        predictedAt: toTimestamp(-ageS),
        isFeedDelayed,
    };
    return listUpcomingArrivals([arrival], { hasPollFailed, currentTime });
}

test.each([
    [0, 'Due'],
    [1, 'Due'],
    [2, '2 min'],
])('formatEta(%i) returns "%s"', (etaMinutes, expectedText) => {
    expect(formatEta(etaMinutes)).toBe(expectedText);
});

test.each([
    [-90, 0],
    [89, 1],
    [90, 2],
])('listUpcomingArrivals counts %i s as %i minutes', (etaS, expectedMinutes) => {
    expect(listArrivals({ etaS })[0].etaMinutes).toBe(expectedMinutes);
});

test.each([
    [{ ageS: 120 }, false],
    [{ ageS: 121 }, true],
    [{ isFeedDelayed: true }, true],
    [{ hasPollFailed: true }, true],
])('listUpcomingArrivals with %j sets isDelayed to %s', (condition, expectedIsDelayed) => {
    expect(listArrivals(condition)[0].isDelayed).toBe(expectedIsDelayed);
});

test('listUpcomingArrivals drops a delayed arrival whose bus should have left', () => {
    expect(listArrivals({ etaS: -30, ageS: 180 })).toEqual([]);
});

test.each([
    [119, false],
    [120, true],
])('hasLayover with a wait of %i s returns %s', (waitS, expected) => {
    expect(hasLayover({ arrivesAt: toTimestamp(0), departsAt: toTimestamp(waitS) })).toBe(expected);
});

test.each([
    [['BL 1', 'BL 8', 'BL 17'], '8, 17 min'],
    [['BL 1', 'GR 8', 'BL 17'], 'GR 8, BL 17 min'],
    [['BL 0', 'BL 1'], 'Due'],
])('formatLaterArrivals(%j) returns "%s"', (descriptions, expectedText) => {
    const arrivals = descriptions.map(description => {
        const [shortName, etaMinutes] = description.split(' ');
        return { routeId: shortName, busRoute: { shortName }, etaMinutes: Number(etaMinutes) };
    });

    expect(formatLaterArrivals(arrivals)).toBe(expectedText);
});
