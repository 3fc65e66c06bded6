import { getWeatherAppearance } from '../weatherConditions';

test.each([
    [0, true, { icon: 'sunny', sky: 'clear' }],
    [0, false, { icon: 'moon', sky: 'night' }],
    [61, false, { icon: 'rainy', sky: 'rain' }],
    [86, true, { icon: 'snow', sky: 'snow' }],
    [42, true, { icon: 'cloud', sky: 'cloudy' }],
    [null, true, { icon: 'cloud', sky: 'cloudy' }],
])('getWeatherAppearance maps code %s with isDay %s to %j', (conditionCode, isDay, expected) => {
    expect(getWeatherAppearance({ conditionCode, isDay })).toEqual(expected);
});
