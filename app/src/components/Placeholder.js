import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { tonePropType } from './propTypes';
import { RowGroup } from './RowGroup';
import { TextLink } from './TextLink';

/** Replaces content that is empty or unavailable. `isCompact` fits one section of a screen. */
export function Placeholder({
    icon,
    title,
    hint,
    tone,
    actionLabel,
    actionIcon,
    onActionPress,
    isCompact = false,
    children,
}) {
    if (isCompact) {
        return (
            <RowGroup>
                <ListRow
                    icon={icon}
                    tone={tone}
                    title={title}
                    subtitle={hint}
                    action={
                        actionLabel && (
                            <TextLink
                                role="button"
                                label={actionLabel}
                                onPress={onActionPress}
                                style={styles.compactAction}
                            />
                        )
                    }
                />
                {children}
            </RowGroup>
        );
    }
    return (
        <View style={styles.placeholder}>
            <IconTile icon={icon} tone={tone} size={88} isRound />
            <View style={styles.text}>
                <AppText role="heading" aria-level={2} variant="heading" style={styles.centered}>
                    {title}
                </AppText>
                {hint ? (
                    <AppText color="textSecondary" style={styles.centered}>
                        {hint}
                    </AppText>
                ) : null}
            </View>
            {actionLabel && (
                <Button
                    label={actionLabel}
                    icon={actionIcon}
                    onPress={onActionPress}
                    style={styles.action}
                />
            )}
            {children}
        </View>
    );
}

Placeholder.propTypes = {
    icon: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    hint: PropTypes.string,
    tone: tonePropType,
    actionLabel: PropTypes.string,
    actionIcon: PropTypes.string,
    onActionPress: PropTypes.func,
    isCompact: PropTypes.bool,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    placeholder: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xl,
        paddingBottom: 2 * spacing.xxl,
    },
    text: { gap: spacing.sm, maxWidth: 320 },
    centered: { textAlign: 'center' },
    action: { minWidth: 140, maxWidth: '100%', marginTop: spacing.xs },
    compactAction: { alignItems: 'flex-end' },
});
