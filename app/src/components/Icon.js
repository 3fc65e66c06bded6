import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';

import { useThemeColor } from '../theme/useAppTheme';
import { stylePropType } from './propTypes';

/** A decorative icon. The surrounding control or text supplies the accessible name. */
export function Icon({ name, size = 20, color = 'text', style }) {
    return (
        <Ionicons name={name} size={size} color={useThemeColor(color)} style={style} aria-hidden />
    );
}

Icon.propTypes = {
    name: PropTypes.string.isRequired,
    size: PropTypes.number,
    color: PropTypes.string,
    style: stylePropType,
};
