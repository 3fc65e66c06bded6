import PropTypes from 'prop-types';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';

/** A row that shows the current `value` and opens a sheet of the `options`. */
export function ChoiceRow({ icon, title, options, value, onChange }) {
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    function selectOption(option) {
        setIsSheetVisible(false);
        onChange(option.value);
    }

    return (
        <>
            <ListRow
                icon={icon}
                title={title}
                value={options.find(option => option.value === value).label}
                onPress={() => setIsSheetVisible(true)}
            />
            <ModalSheet
                title={title}
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
            >
                <RowGroup role="radiogroup" aria-label={title}>
                    {options.map(option => (
                        <RadioRow
                            key={option.value}
                            title={option.label}
                            isSelected={option.value === value}
                            onPress={() => selectOption(option)}
                        />
                    ))}
                </RowGroup>
            </ModalSheet>
        </>
    );
}

ChoiceRow.propTypes = {
    icon: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    options: PropTypes.arrayOf(
        PropTypes.shape({ value: PropTypes.string.isRequired, label: PropTypes.string.isRequired }),
    ).isRequired,
    value: PropTypes.string.isRequired,
    onChange: PropTypes.func.isRequired,
};
