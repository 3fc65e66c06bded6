import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { RoundButton } from '../../components/RoundButton';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { Wordmark } from '../../components/Wordmark';
import { useSelectedCampus } from '../../hooks/useSelectedCampus';
import { spacing } from '../../theme/tokens';
import { CampusSwitcherSheet } from '../campuses/CampusSwitcherSheet';

const MIN_CHIP_ICON_WIDTH = 390;

export function HomeHeader() {
    const navigation = useNavigation();
    const campus = useSelectedCampus();
    const { width: windowWidth } = useWindowDimensions();
    const isNarrowScreen = useIsNarrowScreen();
    const isSingleRow = !useIsLargeText() && !isNarrowScreen;
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    const campusChip = (
        <Chip
            label={campus?.name ?? 'Choose campus'}
            aria-label={campus && `${campus.name}, change campus`}
            icon={!isSingleRow || windowWidth >= MIN_CHIP_ICON_WIDTH ? 'location' : undefined}
            iconColor="accentText"
            trailingIcon="chevron-down"
            onPress={() => setIsSheetVisible(true)}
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
                <RoundButton
                    icon="shield-outline"
                    tone="error"
                    aria-label="Emergency help"
                    onPress={() => navigation.navigate('Emergency')}
                />
            </View>
            {!isSingleRow && <View style={styles.row}>{campusChip}</View>}
            <CampusSwitcherSheet
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
            />
        </View>
    );
}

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
