import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { ChipRow } from '../../components/ChipRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAlerts } from '../../hooks/useAlerts';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { selectBannerAlerts } from '../../lib/alertRanking';
import { joinDetails } from '../../lib/text';
import { AlertSections } from '../alerts/AlertSections';
import { Checklist } from './Checklist';
import { ContactList } from './ContactList';
import { EmergencyCallButton } from './EmergencyCallButton';

export function EmergencyScreen() {
    const navigation = useNavigation();
    const { params } = useRoute();
    const { query, alerts, activeAlerts, currentTime } = useAlerts();
    const hasBannerAlert = selectBannerAlerts(activeAlerts, useSelectedCampusId()).length > 0;
    const tabs = [
        { value: 'alerts', label: joinDetails(['Alerts', activeAlerts.length || null]) },
        { value: 'checklist', label: 'Checklist' },
        { value: 'contacts', label: 'Contacts' },
    ];
    // Fixed at mount, so that an arriving alert does not switch the tab under the user.
    const [defaultTab] = useState(hasBannerAlert ? 'alerts' : 'checklist');
    const tab = tabs.find(({ value }) => value === params?.tab)?.value ?? defaultTab;
    // A pushed alert is shown even when the list has never loaded.
    const alertsQuery = { ...query, data: alerts.length > 0 ? alerts : query.data };
    const hasContent = tab !== 'alerts' || alertsQuery.data !== undefined;

    return (
        <Screen title="Emergency">
            <ScreenScrollView onRefresh={query.refetch}>
                <EmergencyCallButton />
                <ChipRow
                    aria-label="Emergency sections"
                    isInset={false}
                    options={tabs}
                    value={tab}
                    onChange={value => navigation.setParams({ tab: value })}
                />
                {hasContent && <QueryStatusBar query={alertsQuery} />}
                {tab === 'alerts' && (
                    <QueryContent
                        query={alertsQuery}
                        skeleton={<ListSkeleton rowCount={4} />}
                        subject="alerts"
                        hasStatusBar={false}
                    >
                        {() => (
                            <AlertSections
                                alerts={alerts}
                                currentTime={currentTime}
                                isStale={query.isError}
                            />
                        )}
                    </QueryContent>
                )}
                {tab === 'checklist' && <Checklist />}
                {tab === 'contacts' && <ContactList />}
            </ScreenScrollView>
        </Screen>
    );
}
