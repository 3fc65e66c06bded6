import PropTypes from 'prop-types';

export const photoPropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    url: PropTypes.string.isRequired,
    thumbnailUrl: PropTypes.string,
    caption: PropTypes.string.isRequired,
});
