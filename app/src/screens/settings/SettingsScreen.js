import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useSettings } from '../../hooks/useSettings';
import { useTemperatureUnits } from '../../hooks/useTemperatureUnits';
import { AlertSettingsSection } from '../alerts/AlertSettingsSection';
import { AccountSection } from '../auth/AccountSection';
import { ChoiceRow } from './ChoiceRow';
import { ClearCacheRow } from './ClearCacheRow';
import { DefaultCampusRow } from './DefaultCampusRow';
import { StepFreeRow } from './StepFreeRow';

const UNIT_OPTIONS = [
    { value: 'C', label: 'Celsius' },
    { value: 'F', label: 'Fahrenheit' },
];

const APPEARANCE_OPTIONS = [
    { value: 'system', label: 'Automatic' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
    const navigation = useNavigation();
    const { appearance, updateSettings } = useSettings();
    const temperatureUnits = useTemperatureUnits();

    return (
        <Screen title="Settings">
            <ScreenScrollView>
                <AccountSection />
                <SectionHeader title="Preferences" />
                <RowGroup>
                    <DefaultCampusRow />
                    <ChoiceRow
                        icon="thermometer-outline"
                        title="Temperature"
                        options={UNIT_OPTIONS}
                        value={temperatureUnits}
                        onChange={units => updateSettings({ units })}
                    />
                    <ChoiceRow
                        icon="contrast-outline"
                        title="Appearance"
                        options={APPEARANCE_OPTIONS}
                        value={appearance}
                        onChange={value => updateSettings({ appearance: value })}
                    />
                    <StepFreeRow />
                </RowGroup>
                <AlertSettingsSection />
                <SectionHeader title="App" />
                <RowGroup>
                    <ClearCacheRow />
                    <ListRow
                        icon="information-circle-outline"
                        title="About and attributions"
                        onPress={() => navigation.navigate('About')}
                    />
                </RowGroup>
            </ScreenScrollView>
        </Screen>
    );
}
