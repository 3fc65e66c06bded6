import { formatWalkingMinutes, getWalkingMinutes } from '../walkingTime';

describe('getWalkingMinutes', () => {
    it("uses the router's duration", () => {
        expect(getWalkingMinutes({ distanceM: 100, durationS: 301 })).toBe(6);
    });

    it.each([
        [78, 1],
        [79, 2],
        [780, 10],
    ])('without a duration, walks %d m at 1.3 m/s in %d minutes', (distanceM, expectedMinutes) => {
        expect(getWalkingMinutes({ distanceM })).toBe(expectedMinutes);
    });

    it('scales the duration to the remaining distance', () => {
        expect(getWalkingMinutes({ distanceM: 800, durationS: 1200 }, 200)).toBe(5);
    });

    it('returns one minute for a route of zero length', () => {
        expect(getWalkingMinutes({ distanceM: 0, durationS: 0 })).toBe(1);
    });
});

describe('formatWalkingMinutes', () => {
    it.each([
        [59, '59 min'],
        [60, '1 hr'],
        [65, '1 hr 5 min'],
    ])('formats %d as "%s"', (minutes, expectedText) => {
        expect(formatWalkingMinutes(minutes)).toBe(expectedText);
    });
});
