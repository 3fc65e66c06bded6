import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { Wordmark } from '../../components/Wordmark';
import { spacing } from '../../theme/tokens';
import { CampusChip } from '../campuses/CampusChip';
import { EmergencyButton } from '../emergency/EmergencyButton';

const MIN_CHIP_ICON_WIDTH = 390;

export const HomeHeader = memo(function HomeHeader() {
    const { width: windowWidth } = useWindowDimensions();
    const isNarrowScreen = useIsNarrowScreen();
    const isSingleRow = !useIsLargeText() && !isNarrowScreen;

    const campusChip = (
        <CampusChip
            hasIcon={!isSingleRow || windowWidth >= MIN_CHIP_ICON_WIDTH}
            style={styles.chip}
        />
    );

    return (
        <View style={styles.header}>
            <View style={styles.row}>
                <View style={styles.wordmark}>
                    <Wordmark size={isSingleRow ? 20 : 24} />
                </View>
                {isSingleRow && campusChip}
                <EmergencyButton />
            </View>
            {!isSingleRow && <View style={styles.row}>{campusChip}</View>}
        </View>
    );
});

const styles = StyleSheet.create({
    header: {
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    wordmark: { flexGrow: 1 },
    chip: { flexShrink: 1 },
});
