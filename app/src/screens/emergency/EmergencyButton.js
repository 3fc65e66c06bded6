import { useNavigation } from '@react-navigation/native';

import { RoundButton } from '../../components/RoundButton';

/** The header button that opens Emergency, whose checklist and contacts need no network. */
export function EmergencyButton() {
    const navigation = useNavigation();

    return (
        <RoundButton
            icon="shield-outline"
            tone="error"
            aria-label="Emergency help"
            onPress={() => navigation.navigate('Emergency')}
        />
    );
}
