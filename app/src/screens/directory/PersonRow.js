import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { formatPosition } from '../../lib/people';
import { personPropType } from './propTypes';

export function PersonRow({ person, ...rowProps }) {
    const navigation = useNavigation();

    function openPerson() {
        Keyboard.dismiss();
        navigation.navigate('Person', { personId: person.id });
    }

    return (
        <ListRow
            leading={<Avatar name={person.name} size={40} />}
            title={person.name}
            subtitle={formatPosition(person)}
            onPress={openPerson}
            {...rowProps}
        />
    );
}

PersonRow.propTypes = {
    person: personPropType.isRequired,
};
