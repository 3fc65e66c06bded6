import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAuthSession } from '../../hooks/useAuthSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCodeRequestMutation } from '../../hooks/useSignInMutations';
import { getSignInErrorMessage, validateEmail } from '../../lib/signInForm';
import { SignInStep } from './SignInStep';

export function EmailStep({ email, onEmailChange, onCodeRequested }) {
    const { isExpired } = useAuthSession();
    const isOnline = useIsOnline();
    const requestMutation = useCodeRequestMutation();
    const [validationMessage, setValidationMessage] = useState(null);

    function handleChangeText(text) {
        onEmailChange(text);
        setValidationMessage(null);
        if (requestMutation.isError) {
            requestMutation.reset();
        }
    }

    function submitEmail() {
        const trimmedEmail = email.trim();
        const message = validateEmail(trimmedEmail);
        setValidationMessage(message);
        if (!message && !requestMutation.isPending) {
            requestMutation.mutate(trimmedEmail, { onSuccess: onCodeRequested });
        }
    }

    return (
        <SignInStep
            icon={isExpired ? 'time-outline' : 'school-outline'}
            title={isExpired ? 'Your sign-in has expired' : "What's your email?"}
            description="We'll send you a one-time code to sign in."
            footnote="You only need to sign in for your class schedule and to find students in the directory."
        >
            <TextField
                label="University email"
                value={email}
                onChangeText={handleChangeText}
                onSubmitEditing={submitEmail}
                errorMessage={validationMessage ?? getSignInErrorMessage(requestMutation.error)}
                autoFocus
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                inputMode="email"
                enterKeyHint="send"
                submitBehavior="submit"
            />
            <Button
                label="Send code"
                isLoading={requestMutation.isPending}
                disabled={!isOnline}
                onPress={submitEmail}
            />
        </SignInStep>
    );
}

EmailStep.propTypes = {
    email: PropTypes.string.isRequired,
    onEmailChange: PropTypes.func.isRequired,
    onCodeRequested: PropTypes.func.isRequired,
};
