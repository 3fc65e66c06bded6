import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme/tokens';
import { liveStatusPropType } from './busPropTypes';

export const STATUS_APPEARANCES = {
    live: { icon: 'radio-outline', color: 'success' },
    delayed: { icon: 'time-outline', color: 'accentText' },
    loading: { icon: 'ellipsis-horizontal', color: 'textSecondary' },
    noBuses: { icon: 'moon-outline', color: 'textSecondary' },
    noArrivals: { icon: 'bus-outline', color: 'textSecondary' },
    untracked: { icon: 'eye-off-outline', color: 'textSecondary' },
};

export function LiveStatusLine({ status }) {
    const { icon, color } = STATUS_APPEARANCES[status.kind];
    return (
        <View style={styles.line}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="secondaryStrong" color={color} style={styles.label}>
                {status.label}
            </AppText>
        </View>
    );
}

LiveStatusLine.propTypes = {
    status: liveStatusPropType.isRequired,
};

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
});
