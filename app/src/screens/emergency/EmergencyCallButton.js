import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useEmergencyContent } from '../../hooks/useEmergencyContent';
import { findPrimaryContact } from '../../lib/emergencyContent';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { PhoneNumberDialog } from './PhoneNumberDialog';
import { useContactCall } from './useContactCall';

export function EmergencyCallButton() {
    const { colors } = useAppTheme();
    const contact = findPrimaryContact(useEmergencyContent().emergencyContacts);
    const { callContact, dialogProps } = useContactCall();

    return (
        <>
            <Touchable
                onPress={() => callContact(contact)}
                style={[styles.button, { backgroundColor: colors.emergency }]}
            >
                <Icon name="call" size={28} color="onEmergency" />
                <View style={styles.text}>
                    <AppText variant="heading" color="onEmergency">
                        {`Call ${contact.phone}`}
                    </AppText>
                    <AppText variant="secondary" color="onEmergency">
                        {contact.label}
                    </AppText>
                </View>
            </Touchable>
            <PhoneNumberDialog {...dialogProps} />
        </>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        padding: spacing.lg,
        borderRadius: radii.card,
    },
    text: { flex: 1 },
});
