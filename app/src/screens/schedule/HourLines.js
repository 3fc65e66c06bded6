import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatGridHour } from '../../lib/classSessionText';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { hourRangePropType } from './propTypes';

export const HOUR_HEIGHT = 72;
export const HOUR_LABEL_WIDTH = 42;

const LABEL_LINE_HEIGHT = 14;

/** The labelled background of the week grid, which also gives the grid its height. */
export function HourLines({ hourRange: { startHour, endHour } }) {
    const { colors } = useAppTheme();
    const hours = Array.from({ length: endHour - startHour }, (_, index) => startHour + index);

    return (
        <View aria-hidden>
            {hours.map(hour => (
                <View key={hour} style={styles.hour}>
                    <AppText
                        variant="caption"
                        color="textSecondary"
                        allowFontScaling={false}
                        style={styles.label}
                    >
                        {formatGridHour(hour)}
                    </AppText>
                    <View style={[styles.line, { backgroundColor: colors.border }]} />
                </View>
            ))}
        </View>
    );
}

HourLines.propTypes = {
    hourRange: hourRangePropType.isRequired,
};

const styles = StyleSheet.create({
    hour: { flexDirection: 'row', height: HOUR_HEIGHT },
    label: {
        width: HOUR_LABEL_WIDTH,
        marginTop: -LABEL_LINE_HEIGHT / 2,
        paddingRight: spacing.xs,
        fontSize: 11,
        lineHeight: LABEL_LINE_HEIGHT,
        textAlign: 'right',
    },
    line: { flex: 1, height: 1 },
});
