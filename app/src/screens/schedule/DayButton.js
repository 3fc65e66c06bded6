import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatDateKey } from '../../lib/calendarDates';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

/** A weekday above its day of the month. Children are drawn below the number. */
export function DayButton({ dateKey, isToday, isHighlighted, children, ...touchableProps }) {
    const { colors } = useAppTheme();
    const numberColor = touchableProps.disabled ? 'textSecondary' : 'text';

    return (
        <Touchable
            aria-label={`${formatDateKey(dateKey, 'EEEE, MMMM d')}${isToday ? ', today' : ''}`}
            style={styles.button}
            {...touchableProps}
        >
            <AppText
                variant="caption"
                color={isToday ? 'accentText' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
                {formatDateKey(dateKey, 'EEE')}
            </AppText>
            <View
                style={[
                    styles.disc,
                    isToday && { backgroundColor: colors.accentTint },
                    isHighlighted && { backgroundColor: colors.accent },
                ]}
            >
                <AppText
                    variant="rowTitle"
                    color={isHighlighted ? 'onAccent' : numberColor}
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                    {formatDateKey(dateKey, 'd')}
                </AppText>
            </View>
            {children}
        </Touchable>
    );
}

DayButton.propTypes = {
    dateKey: PropTypes.string.isRequired,
    isToday: PropTypes.bool.isRequired,
    isHighlighted: PropTypes.bool.isRequired,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    button: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
    disc: {
        width: spacing.xxl,
        height: spacing.xxl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        overflow: 'hidden',
    },
});
