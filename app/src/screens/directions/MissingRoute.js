import PropTypes from 'prop-types';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildMapsAppUrl } from '../../lib/routeEndpoints';
import { planPropType } from './directionsPropTypes';

/** Explains why the preview has no route, and offers the next thing to try. */
export function MissingRoute({ plan, onAcceptStairs, onEditEndpoint }) {
    const openUrl = useOpenUrl();
    const errorCode = plan.query.error?.code;
    const mapsAppButtonProps = {
        label: 'Open in Maps',
        icon: 'open-outline',
        onPress: () => openUrl(buildMapsAppUrl(plan, Platform.OS)),
    };
    const chooseStartButton = (
        <Button
            variant="secondary"
            label="Choose a start building"
            onPress={() => onEditEndpoint('start')}
        />
    );

    if (plan.isLocating) {
        return (
            <>
                <ListRow
                    isFlush
                    icon="locate"
                    tone="guidance"
                    title="Finding your location…"
                    subtitle="This is quickest outdoors."
                />
                {plan.start.isUserLocation && chooseStartButton}
            </>
        );
    }
    if (plan.hasSameEndpoints) {
        return (
            <>
                <ListRow
                    isFlush
                    icon="flag-outline"
                    title="You're already there"
                    subtitle="The start and the destination are the same."
                />
                <Button
                    variant="secondary"
                    label="Choose a destination"
                    onPress={() => onEditEndpoint('destination')}
                />
            </>
        );
    }
    if (errorCode === 'walking_route_not_found') {
        return (
            <>
                <ListRow
                    isFlush
                    icon="trail-sign-outline"
                    title="No walking route"
                    subtitle="Directions here cover the paths of one campus. Your maps app can get you there."
                />
                <Button {...mapsAppButtonProps} />
                {chooseStartButton}
            </>
        );
    }
    if (errorCode === 'step_free_route_not_found') {
        return (
            <>
                <ListRow
                    isFlush
                    icon="accessibility-outline"
                    title="No step-free route"
                    subtitle="Every route we know has stairs, a steep slope or an entrance that isn't accessible."
                />
                <Button
                    variant="secondary"
                    label="Show the route anyway"
                    onPress={onAcceptStairs}
                />
            </>
        );
    }
    return (
        <>
            <QueryContent
                isCompact
                query={plan.query}
                subject="the route"
                skeleton={<ListSkeleton rowCount={5} />}
            >
                {() => null}
            </QueryContent>
            {plan.query.isError && <Button variant="secondary" {...mapsAppButtonProps} />}
        </>
    );
}

MissingRoute.propTypes = {
    plan: planPropType.isRequired,
    onAcceptStairs: PropTypes.func.isRequired,
    onEditEndpoint: PropTypes.func.isRequired,
};
