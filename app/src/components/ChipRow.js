import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../theme/tokens';
import { Chip } from './Chip';

const valuePropType = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

/** A horizontally scrolling radio group of chips, which keeps the selected one in view. */
export function ChipRow({ options, value, onChange, isInset = true, 'aria-label': ariaLabel }) {
    const scrollViewRef = useRef(null);
    const { width: windowWidth } = useWindowDimensions();
    const isMotionReduced = useReducedMotion();
    const [centerXByValue, setCenterXByValue] = useState({});
    const selectedCenterX = centerXByValue[value] ?? 0;

    useEffect(() => {
        const x = Math.max(0, selectedCenterX - windowWidth / 2);
        scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
    }, [selectedCenterX, windowWidth, isMotionReduced]);

    function recordChipLayout(chipValue, { x, width }) {
        setCenterXByValue(previous => ({ ...previous, [chipValue]: x + width / 2 }));
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scrollView, !isInset && styles.edgeToEdge]}
        >
            <View
                role="radiogroup"
                aria-label={ariaLabel}
                style={[styles.row, isInset && styles.bottomGap]}
            >
                {options.map(option => (
                    <View
                        key={String(option.value)}
                        onLayout={event => recordChipLayout(option.value, event.nativeEvent.layout)}
                    >
                        <Chip
                            role="radio"
                            label={option.label}
                            icon={option.icon}
                            disabled={option.disabled}
                            isSelected={option.value === value}
                            onPress={() => onChange(option.value)}
                        />
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}

ChipRow.propTypes = {
    options: PropTypes.arrayOf(
        PropTypes.shape({
            value: valuePropType,
            label: PropTypes.string.isRequired,
            icon: PropTypes.string,
            disabled: PropTypes.bool,
        }),
    ).isRequired,
    value: valuePropType,
    onChange: PropTypes.func.isRequired,
    isInset: PropTypes.bool,
    'aria-label': PropTypes.string,
};

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    // Cancels the parent's page margin, so that the chips scroll to the screen's edges.
    edgeToEdge: { marginHorizontal: -spacing.lg },
    bottomGap: { paddingBottom: spacing.md },
});
