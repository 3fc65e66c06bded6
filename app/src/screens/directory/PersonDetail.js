import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { RowGroup } from '../../components/RowGroup';
import { useIsLargeText } from '../../components/useIsLargeText';
import { spacing } from '../../theme/tokens';
import { PersonHeader } from './PersonHeader';
import { personPropType, savedContactPropType } from './propTypes';
import { SaveContactButton } from './SaveContactButton';
import { SavedContactSection } from './SavedContactSection';
import { useContactMethods } from './useContactMethods';

export function PersonDetail({ person, savedContact }) {
    const navigation = useNavigation();
    const contactMethods = useContactMethods(person, buildingId =>
        navigation.navigate('Building', { buildingId }),
    );
    const actionStyle = useIsLargeText() ? styles.largeTextAction : styles.action;

    return (
        <>
            <PersonHeader person={person} />
            <View style={styles.actions}>
                {contactMethods
                    .filter(method => method.onPress)
                    .map(({ label, icon, onPress }) => (
                        <View key={label} style={actionStyle}>
                            <RoundButton
                                icon={icon}
                                tone="accent"
                                caption={label}
                                aria-label={label}
                                onPress={onPress}
                            />
                        </View>
                    ))}
                <View style={actionStyle}>
                    <SaveContactButton person={person} savedContact={savedContact} />
                </View>
            </View>
            <RowGroup>
                {contactMethods.map(({ label, icon, value, onPress }) => (
                    <ListRow
                        key={label}
                        icon={icon}
                        title={label}
                        subtitle={value}
                        onPress={onPress}
                    />
                ))}
            </RowGroup>
            {savedContact && <SavedContactSection savedContact={savedContact} />}
        </>
    );
}

PersonDetail.propTypes = {
    person: personPropType.isRequired,
    savedContact: savedContactPropType,
};

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        rowGap: spacing.md,
        marginVertical: spacing.sm,
    },
    action: { width: '25%' },
    largeTextAction: { width: '50%' },
});
