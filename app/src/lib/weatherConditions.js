const CLOUDY = { icon: 'cloud', nightIcon: 'cloud', sky: 'cloudy' };

// Inclusive ranges of WMO weather codes. `sky` is a key of the theme's skyGradients.
const CONDITION_RANGES = [
    { minCode: 0, maxCode: 1, icon: 'sunny', nightIcon: 'moon', sky: 'clear' },
    { minCode: 2, maxCode: 2, icon: 'partly-sunny', nightIcon: 'cloudy-night', sky: 'clear' },
    { minCode: 51, maxCode: 67, icon: 'rainy', nightIcon: 'rainy', sky: 'rain' },
    { minCode: 71, maxCode: 77, icon: 'snow', nightIcon: 'snow', sky: 'snow' },
    { minCode: 80, maxCode: 82, icon: 'rainy', nightIcon: 'rainy', sky: 'rain' },
    { minCode: 85, maxCode: 86, icon: 'snow', nightIcon: 'snow', sky: 'snow' },
    { minCode: 95, maxCode: 99, icon: 'thunderstorm', nightIcon: 'thunderstorm', sky: 'storm' },
];

/** Returns the icon and sky for a reading. Overcast, fog and unknown codes look cloudy. */
export function getWeatherAppearance({ conditionCode, isDay }) {
    const { icon, nightIcon, sky } =
        CONDITION_RANGES.find(
            ({ minCode, maxCode }) =>
                conditionCode !== null && minCode <= conditionCode && conditionCode <= maxCode,
        ) ?? CLOUDY;
    if (isDay === false) {
        return { icon: nightIcon, sky: sky === 'clear' ? 'night' : sky };
    }
    return { icon, sky };
}
