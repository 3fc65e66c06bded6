import { formatDistance, formatSpokenDistance, getDistanceUnits } from '../distance';

test.each([
    ['US', 'imperial'],
    ['DE', 'metric'],
    [null, 'metric'],
])('getDistanceUnits maps the region %s to %s', (regionCode, expectedUnits) => {
    expect(getDistanceUnits(regionCode)).toBe(expectedUnits);
});

test.each([
    [1, 'metric', '5 m'],
    [287, 'metric', '290 m'],
    [996, 'metric', '1 km'],
    [1250, 'metric', '1.3 km'],
    [12_400, 'metric', '12 km'],
    [290, 'imperial', '950 ft'],
    [305, 'imperial', '0.2 mi'],
])('formatDistance shows %d m in %s units as "%s"', (distanceM, units, expectedText) => {
    expect(formatDistance(distanceM, units)).toBe(expectedText);
});

test.each([
    [40, 'metric', '40 metres'],
    [1609, 'imperial', '1 mile'],
])('formatSpokenDistance spells %d m in %s units as "%s"', (distanceM, units, expectedText) => {
    expect(formatSpokenDistance(distanceM, units)).toBe(expectedText);
});
