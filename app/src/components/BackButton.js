import { useNavigation } from '@react-navigation/native';

import { RoundButton } from './RoundButton';

export function BackButton(roundButtonProps) {
    const navigation = useNavigation();

    return (
        <RoundButton
            icon="chevron-back"
            aria-label="Back"
            onPress={() => navigation.goBack()}
            {...roundButtonProps}
        />
    );
}
