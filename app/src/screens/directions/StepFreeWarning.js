import PropTypes from 'prop-types';
import { Notice } from '../../components/Notice';
import { getStepFreeWarning } from '../../lib/routeAccess';

export function StepFreeWarning({ walkingRoute }) {
    const message = getStepFreeWarning(walkingRoute);
    return message && <Notice icon="warning-outline" message={message} />;
}

StepFreeWarning.propTypes = {
    walkingRoute: PropTypes.shape({
        hasStairs: PropTypes.bool,
        entranceAccessibility: PropTypes.string,
    }).isRequired,
};
