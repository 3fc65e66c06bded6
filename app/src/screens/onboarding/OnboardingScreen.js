import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAndroidBack } from '../../components/useAndroidBack';
import { Wordmark } from '../../components/Wordmark';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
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
                {step === 'alerts' ? (
                    <RoundButton icon="chevron-back" aria-label="Back" onPress={showCampusStep} />
                ) : (
                    <Wordmark size={22} />
                )}
                <Chip
                    label="Emergency"
                    icon="shield-outline"
                    iconColor="error"
                    onPress={() => navigation.navigate('Emergency')}
                />
            </View>
            <ScreenScrollView>
                {step === 'campus' ? (
                    <ChooseCampusStep onDone={confirmCampus} />
                ) : (
                    <EnableAlertsStep
                        onDone={() => updateSettings({ hasCompletedOnboarding: true })}
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        flexWrap: 'wrap',
        gap: spacing.sm,
        marginHorizontal: spacing.lg,
        marginVertical: spacing.sm,
    },
});
