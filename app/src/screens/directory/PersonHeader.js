import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { PERSON_TYPE_LABELS } from '../../lib/people';
import { joinDetails } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { personPropType } from './propTypes';

export const PERSON_AVATAR_SIZE = 96;

export function PersonHeader({ person }) {
    const position = joinDetails([person.title, person.department]);

    return (
        <View style={styles.header}>
            <Avatar name={person.name} size={PERSON_AVATAR_SIZE} />
            <View style={styles.text}>
                <AppText role="heading" variant="heading" style={styles.centered}>
                    {person.name}
                </AppText>
                {position !== '' && (
                    <AppText color="textSecondary" style={styles.centered}>
                        {position}
                    </AppText>
                )}
            </View>
            <View>
                <Badge tone="accent" label={PERSON_TYPE_LABELS[person.type]} />
            </View>
        </View>
    );
}

PersonHeader.propTypes = {
    person: personPropType.isRequired,
};

const styles = StyleSheet.create({
    header: { alignItems: 'center', gap: spacing.md },
    text: { alignSelf: 'stretch', gap: spacing.xs },
    centered: { textAlign: 'center' },
});
