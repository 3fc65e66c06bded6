const FEET_PER_METER = 3.28084;
const FEET_PER_MILE = 5280;
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

const SPOKEN_UNITS = {
    m: ['metre', 'metres'],
    km: ['kilometre', 'kilometres'],
    ft: ['foot', 'feet'],
    mi: ['mile', 'miles'],
};

export function getDistanceUnits(regionCode) {
    return IMPERIAL_REGION_CODES.includes(regionCode) ? 'imperial' : 'metric';
}

function roundShortDistance(distance) {
    const step = distance < 50 ? 5 : 10;
    return Math.max(step, Math.round(distance / step) * step);
}

function roundLongDistance(distance) {
    return distance < 10 ? Math.round(distance * 10) / 10 : Math.round(distance);
}

function convertDistance(distanceM, distanceUnits) {
    const isImperial = distanceUnits === 'imperial';
    const distanceFt = distanceM * FEET_PER_METER;
    const shortValue = roundShortDistance(isImperial ? distanceFt : distanceM);
    if (shortValue < 1000) {
        return { value: shortValue, unit: isImperial ? 'ft' : 'm' };
    }
    const longValue = roundLongDistance(isImperial ? distanceFt / FEET_PER_MILE : distanceM / 1000);
    return { value: longValue, unit: isImperial ? 'mi' : 'km' };
}

/** Returns, for example, "290 m", "950 ft" or "1.2 mi". */
export function formatDistance(distanceM, distanceUnits) {
    const { value, unit } = convertDistance(distanceM, distanceUnits);
    return `${value} ${unit}`;
}

/** Returns the distance with its unit spelled out, for speech synthesis. */
export function formatSpokenDistance(distanceM, distanceUnits) {
    const { value, unit } = convertDistance(distanceM, distanceUnits);
    const [singular, plural] = SPOKEN_UNITS[unit];
    return `${value} ${value === 1 ? singular : plural}`;
}
