import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useDistanceUnits } from '../../hooks/useDistanceUnits';
import { getBannerContent } from '../../lib/guidanceBanner';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { guidancePropType } from './directionsPropTypes';
import { ManeuverIcon } from './ManeuverIcon';

export function GuidanceBanner({ guidance, destinationName }) {
    const { colors, shadow } = useAppTheme();
    const isLargeText = useIsLargeText();
    const distanceUnits = useDistanceUnits();
    const { maneuver, title, text, following } = getBannerContent(guidance, {
        destinationName,
        distanceUnits,
    });
    const backgroundColor = guidance.hasArrived ? colors.successFill : colors.guidanceFill;

    return (
        <View
            accessible
            testID="guidance-banner"
            style={[styles.banner, shadow, { backgroundColor }]}
        >
            <View style={styles.instruction}>
                <ManeuverIcon maneuver={maneuver} size={48} color={colors.onFill} />
                <View style={styles.text}>
                    <AppText variant="title" color="onFill">
                        {title}
                    </AppText>
                    <AppText variant="cardTitle" color="onFill" numberOfLines={3}>
                        {text}
                    </AppText>
                </View>
            </View>
            {following && !isLargeText && (
                <View style={[styles.following, { backgroundColor: colors.guidanceFillDark }]}>
                    <AppText variant="bodyStrong" color="onFill">
                        Then
                    </AppText>
                    <ManeuverIcon maneuver={following.maneuver} size={18} color={colors.onFill} />
                    <AppText color="onFill" numberOfLines={1} style={styles.text}>
                        {following.text}
                    </AppText>
                </View>
            )}
        </View>
    );
}

GuidanceBanner.propTypes = {
    guidance: guidancePropType.isRequired,
    destinationName: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
    banner: { borderRadius: radii.card },
    instruction: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        padding: spacing.lg,
    },
    text: { flex: 1 },
    following: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
});
