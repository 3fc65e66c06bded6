import { ChipRow } from '../../components/ChipRow';
import { useSettings } from '../../hooks/useSettings';
import { useTemperatureUnits } from '../../hooks/useTemperatureUnits';

const UNIT_OPTIONS = [
    { value: 'C', label: '°C' },
    { value: 'F', label: '°F' },
];

export function TemperatureUnitsPicker() {
    const { updateSettings } = useSettings();

    return (
        <ChipRow
            aria-label="Temperature units"
            isInset={false}
            options={UNIT_OPTIONS}
            value={useTemperatureUnits()}
            onChange={units => updateSettings({ units })}
        />
    );
}
