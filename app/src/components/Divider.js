import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';
import { stylePropType } from './propTypes';

export function Divider({ style }) {
    const { colors } = useAppTheme();
    return <View style={[styles.divider, { backgroundColor: colors.border }, style]} />;
}

Divider.propTypes = {
    style: stylePropType,
};

const styles = StyleSheet.create({
    divider: { height: 1 },
});
