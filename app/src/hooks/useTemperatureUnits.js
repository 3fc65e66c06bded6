import { getDefaultTemperatureUnits } from '../lib/temperature';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** Returns 'C' or 'F': the user's choice, or else the unit of the device's region. */
export function useTemperatureUnits() {
    const { locale } = useServices();
    return useSettings().units ?? getDefaultTemperatureUnits(locale.getRegionCode());
}
