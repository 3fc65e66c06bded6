import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatCountdown } from '../../lib/signInForm';

const COUNTDOWN_INTERVAL_MS = 1000;

/** A countdown that becomes a button at `resendTime`, in epoch milliseconds of the server clock. */
export function ResendButton({ resendTime, ...buttonProps }) {
    const remainingS = Math.ceil((resendTime - useCurrentTime(COUNTDOWN_INTERVAL_MS)) / 1000);

    if (remainingS <= 0) {
        return <Button variant="text" label="Send a new code" {...buttonProps} />;
    }
    return (
        <View style={styles.countdown}>
            <AppText color="textSecondary" style={styles.countdownText}>
                Send a new code in {formatCountdown(remainingS)}
            </AppText>
        </View>
    );
}

ResendButton.propTypes = {
    resendTime: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    countdown: { justifyContent: 'center', minHeight: 48 },
    countdownText: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
