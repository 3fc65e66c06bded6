import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { tonePropType } from './propTypes';
import { Touchable } from './Touchable';

// The window width, per unit of font scale, that fits `title` and `value` on one line.
const MIN_INLINE_VALUE_WIDTH = 350;

/** `trailing` is part of the pressable area; `action` is a separate control beside it. */
export function ListRow({
    title,
    subtitle,
    value,
    icon,
    tone,
    leading,
    trailing,
    action,
    onPress,
    hasChevron = Boolean(onPress) && !trailing && !action,
    isFlush = false,
    disabled,
    ...containerProps
}) {
    const { width, fontScale } = useWindowDimensions();
    const isValueStacked = width / fontScale < MIN_INLINE_VALUE_WIDTH;
    const Container = onPress ? Touchable : View;
    const valueText = value ? (
        <AppText
            variant={isValueStacked ? 'secondary' : 'body'}
            color="textSecondary"
            style={!isValueStacked && styles.inlineValue}
        >
            {value}
        </AppText>
    ) : null;

    return (
        <View style={[styles.row, !isFlush && styles.inset]}>
            <Container
                onPress={onPress}
                disabled={disabled}
                style={styles.content}
                {...containerProps}
            >
                {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
                <View style={styles.text}>
                    <AppText variant="rowTitle" color={disabled ? 'textSecondary' : 'text'}>
                        {title}
                    </AppText>
                    {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
                    {isValueStacked && valueText}
                </View>
                {!isValueStacked && valueText}
                {trailing}
                {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
            </Container>
            {action}
        </View>
    );
}

ListRow.propTypes = {
    title: PropTypes.string.isRequired,
    subtitle: PropTypes.node,
    value: PropTypes.string,
    icon: PropTypes.string,
    tone: tonePropType,
    leading: PropTypes.node,
    trailing: PropTypes.node,
    action: PropTypes.node,
    onPress: PropTypes.func,
    hasChevron: PropTypes.bool,
    isFlush: PropTypes.bool,
    disabled: PropTypes.bool,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    inset: { paddingHorizontal: spacing.lg },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 52,
        paddingVertical: spacing.md,
    },
    text: { flex: 1 },
    inlineValue: { maxWidth: '45%', textAlign: 'right' },
});
