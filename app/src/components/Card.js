import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { stylePropType } from './propTypes';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...viewProps }) {
    const { colors } = useAppTheme();
    const cardStyle = [
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
    ];

    if (onPress) {
        return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
    }
    return <View style={cardStyle} {...viewProps} />;
}

Card.propTypes = {
    onPress: PropTypes.func,
    style: stylePropType,
};

const styles = StyleSheet.create({
    card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
});
