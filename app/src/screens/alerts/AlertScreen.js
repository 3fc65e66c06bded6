import { useNavigation, useRoute } from '@react-navigation/native';

import { CardSkeleton } from '../../components/CardSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryScrollView } from '../../components/QueryScrollView';
import { Screen } from '../../components/Screen';
import { useAlert } from '../../hooks/useAlert';
import { EmergencyButton } from '../emergency/EmergencyButton';
import { AlertDetail } from './AlertDetail';

export function AlertScreen() {
    const navigation = useNavigation();
    const { query, alert, currentTime } = useAlert(useRoute().params.alertId);
    const isUnknownAlert = !alert && query.error?.code === 'alert_not_found';

    return (
        <Screen title="Alert" headerActions={<EmergencyButton />}>
            {isUnknownAlert ? (
                <Placeholder
                    icon="notifications-off-outline"
                    title="We can't find this alert"
                    hint="The link may be wrong. Current alerts are on the Emergency screen."
                    actionLabel="See all alerts"
                    onActionPress={() => navigation.replace('Emergency', { tab: 'alerts' })}
                />
            ) : (
                <QueryScrollView
                    query={{ ...query, data: alert }}
                    subject="this alert"
                    skeleton={<CardSkeleton count={3} height={130} />}
                >
                    {() => <AlertDetail alert={alert} currentTime={currentTime} />}
                </QueryScrollView>
            )}
        </Screen>
    );
}
