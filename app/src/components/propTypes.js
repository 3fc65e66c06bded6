import PropTypes from 'prop-types';

import { TONE_NAMES } from '../theme/tones';

export const stylePropType = PropTypes.oneOfType([PropTypes.object, PropTypes.array]);

export const tonePropType = PropTypes.oneOf(TONE_NAMES);

/** The fields of a React Query result that the query components read. */
export const queryPropType = PropTypes.shape({
    data: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
    error: PropTypes.instanceOf(Error),
    refetch: PropTypes.func.isRequired,
    hasNextPage: PropTypes.bool,
    isFetchingNextPage: PropTypes.bool,
    isFetchNextPageError: PropTypes.bool,
    fetchNextPage: PropTypes.func,
});
