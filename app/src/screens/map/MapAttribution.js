import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

export const ATTRIBUTION_HEIGHT = 24;

export function MapAttribution({ text, bottom }) {
    const { colors } = useAppTheme();

    return (
        <AppText
            variant="caption"
            color={colors.map.label}
            allowFontScaling={false}
            style={[
                styles.attribution,
                { bottom: bottom + spacing.xs, backgroundColor: colors.map.land },
            ]}
        >
            {text}
        </AppText>
    );
}

MapAttribution.propTypes = {
    text: PropTypes.string.isRequired,
    bottom: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    attribution: {
        position: 'absolute',
        left: spacing.md,
        paddingHorizontal: spacing.xs,
        borderRadius: spacing.xs,
        overflow: 'hidden',
        fontSize: 10,
        lineHeight: 14,
        pointerEvents: 'none',
    },
});
