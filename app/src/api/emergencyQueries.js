import { queryOptions } from '@tanstack/react-query';

import { zChecklistItemList, zEmergencyContactList } from './generated/schemas';

export function buildChecklistItemsQuery(apiClient) {
    return queryOptions({
        queryKey: ['checklistItems'],
        queryFn: ({ signal }) =>
            apiClient.get('/checklist-items', { schema: zChecklistItemList, signal }),
    });
}

export function buildEmergencyContactsQuery(apiClient) {
    return queryOptions({
        queryKey: ['emergencyContacts'],
        queryFn: ({ signal }) =>
            apiClient.get('/emergency-contacts', { schema: zEmergencyContactList, signal }),
    });
}
