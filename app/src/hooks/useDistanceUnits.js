import { getDistanceUnits } from '../lib/distance';
import { useServices } from './useServices';

export function useDistanceUnits() {
    return getDistanceUnits(useServices().locale.getRegionCode());
}
