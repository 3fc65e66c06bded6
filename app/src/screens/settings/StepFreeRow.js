import { SwitchRow } from '../../components/SwitchRow';
import { useMapPreferences } from '../../hooks/useMapPreferences';

export function StepFreeRow() {
    const { isStepFree, updateMapPreferences } = useMapPreferences();

    return (
        <SwitchRow
            icon="accessibility-outline"
            title="Step-free routes"
            subtitle="Avoid stairs and steep slopes"
            value={isStepFree}
            onValueChange={value => updateMapPreferences({ isStepFree: value })}
        />
    );
}
