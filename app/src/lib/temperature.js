const FAHRENHEIT_REGION_CODES = ['US', 'PR', 'GU', 'VI', 'BS', 'BZ', 'KY', 'LR', 'PW', 'FM', 'MH'];

export function getDefaultTemperatureUnits(regionCode) {
    return FAHRENHEIT_REGION_CODES.includes(regionCode) ? 'F' : 'C';
}

/** Returns, for example, "68°". String conversion drops the sign of -0. */
export function formatTemperature(tempC, units) {
    return `${Math.round(units === 'F' ? (tempC * 9) / 5 + 32 : tempC)}°`;
}

export function formatHighAndLow({ highC, lowC }, units) {
    return `High ${formatTemperature(highC, units)} · Low ${formatTemperature(lowC, units)}`;
}
