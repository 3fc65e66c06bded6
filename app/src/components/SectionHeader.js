import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { stylePropType } from './propTypes';
import { TextLink } from './TextLink';

export function SectionHeader({ title, actionLabel, onActionPress, style }) {
    return (
        <View style={[styles.header, style]}>
            <AppText role="heading" aria-level={2} variant="label" style={styles.title}>
                {title}
            </AppText>
            {actionLabel && (
                <TextLink
                    role="button"
                    label={actionLabel}
                    aria-label={`${actionLabel}: ${title}`}
                    onPress={onActionPress}
                    style={styles.action}
                />
            )}
        </View>
    );
}

SectionHeader.propTypes = {
    title: PropTypes.string.isRequired,
    actionLabel: PropTypes.string,
    onActionPress: PropTypes.func,
    style: stylePropType,
};

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
    title: { flex: 1 },
    // The negative margin keeps the 44 dp touch target from making the header taller.
    action: { alignItems: 'flex-end', marginVertical: -spacing.md },
});
