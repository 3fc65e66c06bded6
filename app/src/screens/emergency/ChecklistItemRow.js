import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

export function ChecklistItemRow({ text, isDone, onChange }) {
    const { haptics } = useServices();

    function toggleItem() {
        haptics.notifySelection();
        onChange(!isDone);
    }

    return (
        <Touchable role="checkbox" aria-checked={isDone} onPress={toggleItem} style={styles.row}>
            <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isDone ? 'success' : 'textSecondary'}
            />
            <AppText color={isDone ? 'textSecondary' : 'text'} style={styles.text}>
                {text}
            </AppText>
        </Touchable>
    );
}

ChecklistItemRow.propTypes = {
    text: PropTypes.string.isRequired,
    isDone: PropTypes.bool.isRequired,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
});
