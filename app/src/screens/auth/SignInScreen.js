import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServices } from '../../hooks/useServices';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Opens above the screen that needs a sign-in, and returns to it. */
export function SignInScreen() {
    const navigation = useNavigation();
    const showToast = useToast();
    const { haptics } = useServices();
    const previousUser = useCurrentUser();
    const [email, setEmail] = useState(previousUser?.email ?? '');
    const [codeRequest, setCodeRequest] = useState(null);

    function finishSignIn() {
        haptics.notifySuccess();
        showToast("You're signed in");
        navigation.goBack();
    }

    return (
        <Screen title="Sign in">
            {codeRequest ? (
                // The key gives each new code an empty field and a restarted countdown.
                <CodeStep
                    key={codeRequest.resendTime}
                    codeRequest={codeRequest}
                    onCodeRequested={setCodeRequest}
                    onChangeEmail={() => setCodeRequest(null)}
                    onSignedIn={finishSignIn}
                />
            ) : (
                <EmailStep
                    email={email}
                    onEmailChange={setEmail}
                    onCodeRequested={setCodeRequest}
                />
            )}
        </Screen>
    );
}
