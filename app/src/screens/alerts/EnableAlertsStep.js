import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Placeholder } from '../../components/Placeholder';
import { usePushPermission } from '../../hooks/usePushPermission';
import { spacing } from '../../theme/tokens';

export function EnableAlertsStep({ onDone }) {
    const { requestPermission } = usePushPermission();

    return (
        <>
            <Placeholder
                icon="notifications-outline"
                title="Know at once in an emergency"
                hint="We'll notify you about emergencies on any campus, and advisories for yours. You can choose which advisories in Settings."
            />
            <View style={styles.actions}>
                <Button
                    label="Turn on emergency alerts"
                    onPress={() => requestPermission().finally(onDone)}
                />
                <Button label="Not now" variant="text" onPress={onDone} />
            </View>
        </>
    );
}

EnableAlertsStep.propTypes = {
    onDone: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    actions: { gap: spacing.sm },
});
