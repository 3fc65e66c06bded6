import PropTypes from 'prop-types';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

// Ionicons has no set of turn arrows. Each path is drawn in a 24 by 24 box.
const STRAIGHT_PATH = 'M12 21V4M6.5 9.5L12 4l5.5 5.5';
const MANEUVER_PATHS = {
    'slight-right': 'M8 21v-6a5 5 0 0 1 1.5-3.5L17 4M10.5 4H17v6.5',
    'slight-left': 'M16 21v-6a5 5 0 0 0-1.5-3.5L7 4M13.5 4H7v6.5',
    'turn-right': 'M5 21v-7a5 5 0 0 1 5-5h10M15 4l5 5-5 5',
    'turn-left': 'M19 21v-7a5 5 0 0 0-5-5H4M9 4L4 9l5 5',
    'sharp-right': 'M6 21V6a2 2 0 0 1 3.4-1.4L20 15M20 8.5V15h-6.5',
    'sharp-left': 'M18 21V6a2 2 0 0 0-3.4-1.4L4 15M4 8.5V15h6.5',
    'u-turn': 'M19 21V9a5.5 5.5 0 0 0-11 0v9M3.5 13.5L8 18l4.5-4.5',
    stairs: 'M3 20h4.5v-5H12v-5h4.5V5H21',
    elevator: 'M5 3h14v18H5zM9 10l3-3 3 3M9 14l3 3 3-3',
    arrive: 'M6 21V4h13l-3 4.5 3 4.5H6',
};

export function ManeuverIcon({ maneuver, size, color }) {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 24 24">
                <Path
                    d={MANEUVER_PATHS[maneuver] ?? STRAIGHT_PATH}
                    fill="none"
                    stroke={color}
                    strokeWidth={2.4}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
}

ManeuverIcon.propTypes = {
    maneuver: PropTypes.string.isRequired,
    size: PropTypes.number.isRequired,
    color: PropTypes.string.isRequired,
};
