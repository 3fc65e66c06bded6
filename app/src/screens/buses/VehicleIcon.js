import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getContrastColor } from '../../lib/colors';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { routeSummaryPropType } from './busPropTypes';

const SIZE = 52;
const MAX_LABEL_LENGTH = 3;
// A disc centered in the icon, drawn out to a point at the top.
const POINTER_PATH = 'M26 2 L37.3 14.7 A16 16 0 1 1 14.7 14.7 Z';

export function VehicleIcon({ busRoute, heading, isStale, hasLabel }) {
    const { colors } = useAppTheme();
    const color = isStale ? colors.controlBorder : busRoute.color;
    const foregroundColor = getContrastColor(color);

    return (
        <View
            accessible
            role="img"
            aria-label={`${busRoute.name} bus${isStale ? ', position out of date' : ''}`}
            style={styles.icon}
        >
            <View
                testID="vehicle-pointer"
                style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${heading}deg` }] }]}
            >
                <Svg width={SIZE} height={SIZE}>
                    <Path
                        d={POINTER_PATH}
                        fill={color}
                        stroke={colors.onFill}
                        strokeWidth={2}
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
            <View testID="vehicle-body" style={[styles.body, { backgroundColor: color }]}>
                {hasLabel && !isStale && busRoute.shortName.length <= MAX_LABEL_LENGTH ? (
                    <AppText variant="caption" color={foregroundColor} allowFontScaling={false}>
                        {busRoute.shortName}
                    </AppText>
                ) : (
                    <Icon
                        name={isStale ? 'time-outline' : 'bus'}
                        size={17}
                        color={foregroundColor}
                    />
                )}
            </View>
        </View>
    );
}

VehicleIcon.propTypes = {
    busRoute: routeSummaryPropType.isRequired,
    heading: PropTypes.number.isRequired,
    isStale: PropTypes.bool.isRequired,
    /** Names the route, for a map that shows several. */
    hasLabel: PropTypes.bool.isRequired,
};

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
    // Presses go through to the stop below.
    icon: { ...centered, width: SIZE, height: SIZE, pointerEvents: 'none' },
    body: { ...centered, width: 28, height: 28, borderRadius: radii.pill },
});
