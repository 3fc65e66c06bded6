import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/BackButton';
import { spacing } from '../../theme/tokens';

export function MapBackButton() {
    const top = useSafeAreaInsets().top + spacing.sm;
    return <BackButton isFloating style={[styles.button, { top }]} />;
}

const styles = StyleSheet.create({
    button: { position: 'absolute', left: spacing.lg },
});
