import PropTypes from 'prop-types';

export const alertPropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    campusId: PropTypes.string,
    severity: PropTypes.oneOf(['emergency', 'advisory', 'info']).isRequired,
    category: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    body: PropTypes.string.isRequired,
    status: PropTypes.oneOf(['active', 'expired', 'cancelled']).isRequired,
    issuedAt: PropTypes.string.isRequired,
    updatedAt: PropTypes.string.isRequired,
    expiresAt: PropTypes.string,
    cancellationMessage: PropTypes.string,
});
