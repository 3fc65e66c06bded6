import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
    useCodeRequestMutation,
    useCodeVerificationMutation,
} from '../../hooks/useSignInMutations';
import { CODE_LENGTH, extractCode, getSignInErrorMessage } from '../../lib/signInForm';
import { fontFamilies, spacing } from '../../theme/tokens';
import { ResendButton } from './ResendButton';
import { SignInStep } from './SignInStep';

export function CodeStep({ codeRequest, onCodeRequested, onChangeEmail, onSignedIn }) {
    const { email, resendTime, isRateLimited } = codeRequest;
    const isOnline = useIsOnline();
    const requestMutation = useCodeRequestMutation();
    const verificationMutation = useCodeVerificationMutation();
    const [code, setCode] = useState('');
    const [errorMessage, setErrorMessage] = useState(null);
    const showError = error => setErrorMessage(getSignInErrorMessage(error));
    useAndroidBack(onChangeEmail);

    function submitCode(submittedCode) {
        if (submittedCode.length < CODE_LENGTH) {
            setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
        } else if (!verificationMutation.isPending) {
            setErrorMessage(null);
            verificationMutation.mutate(
                { email, code: submittedCode },
                { onSuccess: onSignedIn, onError: showError },
            );
        }
    }

    function handleChangeText(text) {
        const nextCode = extractCode(text);
        // Submitting an unchanged code again would use up one of its attempts.
        if (nextCode === code) {
            return;
        }
        setCode(nextCode);
        setErrorMessage(null);
        if (nextCode.length === CODE_LENGTH) {
            submitCode(nextCode);
        }
    }

    return (
        <SignInStep
            icon="mail-unread-outline"
            title="Check your email"
            footnote="Nothing yet? Check your spam folder."
            description={
                isRateLimited
                    ? `We can't send another code yet. Enter the last one we sent to ${email}.`
                    : `If ${email} is in the university's records, a code is on its way.`
            }
        >
            {/* No maxLength: it would truncate pasted text before extractCode reads it. */}
            <TextField
                label={`${CODE_LENGTH}-digit code`}
                value={code}
                onChangeText={handleChangeText}
                onSubmitEditing={() => submitCode(code)}
                errorMessage={errorMessage}
                autoFocus
                autoComplete="one-time-code"
                inputMode="numeric"
                submitBehavior="submit"
                maxFontSizeMultiplier={1.3}
                style={styles.code}
            />
            <Button
                label="Sign in"
                isLoading={verificationMutation.isPending}
                disabled={!isOnline}
                onPress={() => submitCode(code)}
            />
            <View>
                <ResendButton
                    resendTime={resendTime}
                    isLoading={requestMutation.isPending}
                    disabled={!isOnline}
                    onPress={() =>
                        requestMutation.mutate(email, {
                            onSuccess: onCodeRequested,
                            onError: showError,
                        })
                    }
                />
                <Button variant="text" label="Use a different email" onPress={onChangeEmail} />
            </View>
        </SignInStep>
    );
}

CodeStep.propTypes = {
    codeRequest: PropTypes.shape({
        email: PropTypes.string.isRequired,
        resendTime: PropTypes.number.isRequired,
        isRateLimited: PropTypes.bool.isRequired,
    }).isRequired,
    onCodeRequested: PropTypes.func.isRequired,
    onChangeEmail: PropTypes.func.isRequired,
    onSignedIn: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    code: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 24,
        letterSpacing: spacing.sm,
        textAlign: 'center',
    },
});
