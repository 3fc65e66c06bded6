import PropTypes from 'prop-types';

import { AppText } from '../../components/AppText';
import { formatEta, isDue } from '../../lib/busArrivals';
import { arrivalPropType } from './busPropTypes';

export function EtaText({ arrival, variant }) {
    const liveColor = isDue(arrival.etaMinutes) ? 'success' : 'text';
    return (
        <AppText variant={variant} color={arrival.isDelayed ? 'textSecondary' : liveColor}>
            {formatEta(arrival.etaMinutes)}
        </AppText>
    );
}

EtaText.propTypes = {
    arrival: arrivalPropType.isRequired,
    variant: PropTypes.string.isRequired,
};
