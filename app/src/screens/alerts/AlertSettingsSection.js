import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useAlertSubscriptions } from '../../hooks/useAlertSubscriptions';
import { useCampusLabel } from '../../hooks/useCampusLabel';
import { formatCount } from '../../lib/text';
import { PushStatusNotice } from './PushStatusNotice';

function formatSubscriptionSummary(subscriptions, getCampusLabel) {
    const subscribed = subscriptions.filter(({ categories }) => categories.length > 0);
    if (subscribed.length === 0) return 'Emergencies only';
    const scope =
        subscribed.length === 1
            ? getCampusLabel(subscribed[0].campusId)
            : formatCount(subscribed.length, 'campus', 'campuses');
    return `Emergencies, and alerts for ${scope}`;
}

export function AlertSettingsSection() {
    const navigation = useNavigation();
    const getCampusLabel = useCampusLabel();
    const { subscriptions } = useAlertSubscriptions();

    return (
        <>
            <SectionHeader title="Alerts" />
            <PushStatusNotice />
            <RowGroup>
                <ListRow
                    icon="notifications-outline"
                    title="Alert subscriptions"
                    subtitle={formatSubscriptionSummary(subscriptions, getCampusLabel)}
                    onPress={() => navigation.navigate('AlertSettings')}
                />
            </RowGroup>
        </>
    );
}
