import PropTypes from 'prop-types';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Chip } from './Chip';

const valuePropType = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

/** A horizontally scrolling radio group of chips. */
export function ChipRow({ options, value, onChange, isInset = true, 'aria-label': ariaLabel }) {
    return (
        <ScrollView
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
                    <Chip
                        key={String(option.value)}
                        role="radio"
                        label={option.label}
                        icon={option.icon}
                        disabled={option.disabled}
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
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
