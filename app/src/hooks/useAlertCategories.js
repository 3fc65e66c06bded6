import { buildAlertCategoriesQuery } from '../api/alertQueries';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

export function useAlertCategories() {
    return useScreenQuery(buildAlertCategoriesQuery(useApiClient()));
}
