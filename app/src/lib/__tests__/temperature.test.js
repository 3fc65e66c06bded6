import { formatTemperature, getDefaultTemperatureUnits } from '../temperature';

test.each([
    [20, 'F', '68°'],
    [20.4, 'C', '20°'],
    [-40, 'F', '-40°'],
    [-0.4, 'C', '0°'],
    [-17.9, 'F', '0°'],
])('formatTemperature shows %d °C in %s as %s', (tempC, units, expectedText) => {
    expect(formatTemperature(tempC, units)).toBe(expectedText);
});

test.each([
    ['US', 'F'],
    ['GB', 'C'],
    [null, 'C'],
])('getDefaultTemperatureUnits maps the region %s to %s', (regionCode, expectedUnits) => {
    expect(getDefaultTemperatureUnits(regionCode)).toBe(expectedUnits);
});
