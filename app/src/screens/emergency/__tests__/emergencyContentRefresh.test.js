import { act, waitFor } from '@testing-library/react-native';

import bundledContent from '../../../../assets/emergency.json';
import { stubApi, stubApiOffline } from '../../../../../dev/testing/api';
import { setAppState } from '../../../../../dev/testing/appState';
import { renderAppHook } from '../../../../../dev/testing/renderAppHook';
import { useClearCache } from '../../../hooks/useClearCache';
import { useEmergencyContent } from '../../../hooks/useEmergencyContent';
import { useEmergencyContentRefresh } from '../../../hooks/useEmergencyContentRefresh';

const ITEMS = [{ id: 'climb', scenario: 'Flood', text: 'Go uphill', order: 1 }];
const CONTACTS = [{ id: 'desk', campusId: null, label: 'Desk', phone: '555-0100', order: 1 }];

function useRefreshedContent() {
    useEmergencyContentRefresh();
    return { ...useEmergencyContent(), clearCache: useClearCache() };
}

async function renderRefreshedContent(contactsReply) {
    stubApi('GET /checklist-items', ITEMS);
    stubApi('GET /emergency-contacts', contactsReply);
    const rendered = await renderAppHook(useRefreshedContent);
    await waitFor(() => expect(rendered.result.current.checklistItems).toEqual(ITEMS));
    await waitFor(() => expect(rendered.queryClient.isFetching()).toBe(0));
    return rendered;
}

test('a refresh at launch replaces the bundled contacts', async () => {
    const { result } = await renderRefreshedContent(CONTACTS);

    await waitFor(() => expect(result.current.emergencyContacts).toEqual(CONTACTS));
});

test.each([
    ['an empty', []],
    ['an invalid', [{ id: 'desk' }]],
])('%s refresh keeps the bundled contacts', async (_description, reply) => {
    const { result } = await renderRefreshedContent(reply);

    expect(result.current.emergencyContacts).toEqual(bundledContent.emergencyContacts);
});

test('returning to the foreground refreshes the contacts', async () => {
    const { result } = await renderRefreshedContent([]);
    stubApi('GET /emergency-contacts', CONTACTS);

    await act(async () => setAppState('background'));
    await act(async () => setAppState('active'));

    await waitFor(() => expect(result.current.emergencyContacts).toEqual(CONTACTS));
});

test('"Clear cache" keeps the downloaded content for an offline restart', async () => {
    const { result, services, unmount } = await renderRefreshedContent(CONTACTS);
    stubApiOffline('GET /checklist-items');
    await act(() => result.current.clearCache());
    unmount();

    const restarted = await renderAppHook(useRefreshedContent, { services });

    expect(restarted.result.current.checklistItems).toEqual(ITEMS);
});
