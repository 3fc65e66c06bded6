import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAndroidBack } from '../../components/useAndroidBack';
import { Wordmark } from '../../components/Wordmark';
import { useSettings } from '../../hooks/useSettings';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { EnableAlertsStep } from '../alerts/EnableAlertsStep';
import { ChooseCampusStep } from './ChooseCampusStep';

export function OnboardingScreen() {
    const navigation = useNavigation();
    const { updateSettings } = useSettings();
    const [step, setStep] = useState('campus');
    const showCampusStep = () => setStep('campus');
    useAndroidBack(step === 'alerts' ? showCampusStep : undefined);

    function confirmCampus(campusId) {
        updateSettings({ campusId });
        setStep('alerts');
    }

    return (
        <Screen>
            <View style={styles.header}>
                {step === 'alerts' && (
                    <RoundButton icon="chevron-back" aria-label="Back" onPress={showCampusStep} />
                )}
                <Wordmark size={24} />
            </View>
            <ScreenScrollView>
                {step === 'campus' ? (
                    <ChooseCampusStep onDone={confirmCampus} />
                ) : (
                    <EnableAlertsStep
                        onDone={() => updateSettings({ hasCompletedOnboarding: true })}
                    />
                )}
                <Button
                    variant="danger"
                    icon="shield-outline"
                    label="Emergency"
                    onPress={() => navigation.navigate('Emergency')}
                />
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: MIN_TOUCH_SIZE,
        marginHorizontal: spacing.lg,
        marginVertical: spacing.sm,
    },
});
