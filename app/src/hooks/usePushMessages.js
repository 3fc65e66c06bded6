import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ALERTS_QUERY_KEY } from '../api/alertQueries';
import { parsePushedAlert } from '../lib/pushedAlerts';
import { useReceivedPushStore } from '../stores/receivedPushStore';
import { useServices } from './useServices';

/**
 * Shows each pushed alert without waiting for the server, and opens the one that is tapped.
 * `listFetchedAt` is when the alert list was last downloaded.
 */
export function usePushMessages(listFetchedAt) {
    const { push } = useServices();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const { addReceivedPush, removeSupersededPushes } = useReceivedPushStore();

    // A push that outlived the cached list would show an alert that has ended as active again.
    useEffect(() => removeSupersededPushes(listFetchedAt), [listFetchedAt, removeSupersededPushes]);

    useEffect(
        () =>
            push.onMessage(({ data, isTapped }) => {
                const alert = parsePushedAlert(data);
                if (alert) addReceivedPush(alert);
                queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY });
                if (isTapped) navigation.navigate('Alert', { alertId: data.alertId });
            }),
        [push, navigation, queryClient, addReceivedPush],
    );
}
