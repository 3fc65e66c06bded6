import PropTypes from 'prop-types';
import { Switch } from 'react-native-paper';

import { useAppTheme } from '../theme/useAppTheme';
import { ListRow } from './ListRow';

/** Pressing anywhere in the row toggles the switch. Screen readers focus the switch itself. */
export function SwitchRow({ title, value, onValueChange, disabled = false, ...rowProps }) {
    const { colors } = useAppTheme();

    return (
        <ListRow
            title={title}
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={disabled ? undefined : () => onValueChange(!value)}
            action={
                <Switch
                    aria-label={title}
                    value={value}
                    onValueChange={onValueChange}
                    disabled={disabled}
                    color={colors.accent}
                />
            }
            {...rowProps}
        />
    );
}

SwitchRow.propTypes = {
    title: PropTypes.string.isRequired,
    value: PropTypes.bool.isRequired,
    onValueChange: PropTypes.func,
    disabled: PropTypes.bool,
};
