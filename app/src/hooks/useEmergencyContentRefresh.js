import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildChecklistItemsQuery, buildEmergencyContactsQuery } from '../api/emergencyQueries';
import { useEmergencyContentStore } from '../stores/emergencyContentStore';
import { useApiClient } from './useApiClient';

function useSavedList(queryOptions, saveList) {
    const { data: list } = useQuery(queryOptions);
    useEffect(() => {
        if (list?.length > 0) saveList(list);
    }, [list, saveList]);
}

/** Downloads the checklist and contacts at launch, on reconnect and on each foreground. */
export function useEmergencyContentRefresh() {
    const apiClient = useApiClient();
    const { saveChecklistItems, saveEmergencyContacts } = useEmergencyContentStore();
    useSavedList(buildChecklistItemsQuery(apiClient), saveChecklistItems);
    useSavedList(buildEmergencyContactsQuery(apiClient), saveEmergencyContacts);
}
