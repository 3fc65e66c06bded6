import PropTypes from 'prop-types';

export const articlePropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    campusId: PropTypes.string,
    title: PropTypes.string.isRequired,
    summary: PropTypes.string.isRequired,
    body: PropTypes.string.isRequired,
    imageUrl: PropTypes.string,
    publishedAt: PropTypes.string.isRequired,
});
