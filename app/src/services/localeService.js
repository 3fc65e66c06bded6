import { getLocales } from 'expo-localization';

export function createLocaleService() {
    return { getRegionCode: () => getLocales()[0].regionCode };
}
