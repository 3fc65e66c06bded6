import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { radii } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { stylePropType } from './propTypes';

const SHIMMER_DURATION_MS = 1300;
const SHIMMER_WIDTH = 160;

/** A shimmering block. Reanimated skips the animation when Reduce Motion is on. */
export function Skeleton({ width = '100%', height = 16, radius = radii.sm, style }) {
    const { colors } = useAppTheme();
    const { width: windowWidth } = useWindowDimensions();
    const offset = useSharedValue(-SHIMMER_WIDTH);
    const shimmerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    useEffect(() => {
        offset.set(withRepeat(withTiming(windowWidth, { duration: SHIMMER_DURATION_MS }), -1));
    }, [offset, windowWidth]);

    return (
        <View
            style={[
                styles.block,
                { width, height, borderRadius: radius, backgroundColor: colors.skeleton },
                style,
            ]}
        >
            <Animated.View style={[styles.shimmer, shimmerStyle]}>
                <LinearGradient
                    colors={colors.shimmerGradient}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 0 }}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
        </View>
    );
}

const dimensionPropType = PropTypes.oneOfType([PropTypes.number, PropTypes.string]);

Skeleton.propTypes = {
    width: dimensionPropType,
    height: dimensionPropType,
    radius: PropTypes.number,
    style: stylePropType,
};

const styles = StyleSheet.create({
    block: { overflow: 'hidden' },
    shimmer: { width: SHIMMER_WIDTH, height: '100%' },
});
