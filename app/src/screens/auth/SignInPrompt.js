import { useNavigation } from '@react-navigation/native';

import { Placeholder } from '../../components/Placeholder';

/** A Placeholder for content that needs a sign-in. SignIn returns to the screen that shows it. */
export function SignInPrompt(placeholderProps) {
    const navigation = useNavigation();

    return (
        <Placeholder
            icon="lock-closed-outline"
            actionLabel="Sign in"
            onActionPress={() => navigation.navigate('SignIn')}
            {...placeholderProps}
        />
    );
}
