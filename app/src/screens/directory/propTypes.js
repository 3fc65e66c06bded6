import PropTypes from 'prop-types';

import { PERSON_TYPE_LABELS } from '../../lib/people';

export const personPropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    type: PropTypes.oneOf(Object.keys(PERSON_TYPE_LABELS)).isRequired,
    name: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    department: PropTypes.string.isRequired,
    email: PropTypes.string,
    phone: PropTypes.string,
    officeBuildingId: PropTypes.string,
    officeBuildingName: PropTypes.string,
    officeRoom: PropTypes.string,
});

export const savedContactPropType = PropTypes.shape({
    personId: PropTypes.string.isRequired,
    note: PropTypes.string.isRequired,
    person: personPropType.isRequired,
    isUnavailable: PropTypes.bool.isRequired,
});
