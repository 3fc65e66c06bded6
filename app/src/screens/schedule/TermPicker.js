import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ModalSheet } from '../../components/ModalSheet';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { formatDateKeyRange } from '../../lib/calendarDates';
import { formatCount, joinDetails } from '../../lib/text';
import { termPropType } from './propTypes';

function describeTerm({ startDate, endDate, classSessions }) {
    const classCount = new Set(classSessions.map(({ classId }) => classId)).size;
    return joinDetails([
        formatDateKeyRange(startDate, endDate),
        classCount > 0 ? formatCount(classCount, 'class', 'classes') : 'No classes',
    ]);
}

export function TermPicker({ terms, selectedTerm, onSelect }) {
    const [isOpen, setIsOpen] = useState(false);

    function selectTerm(termId) {
        setIsOpen(false);
        onSelect(termId);
    }

    return (
        <>
            <Chip
                label={selectedTerm.name}
                aria-label={`Term: ${selectedTerm.name}`}
                trailingIcon="chevron-down"
                onPress={() => setIsOpen(true)}
                style={styles.chip}
            />
            <ModalSheet isVisible={isOpen} title="Choose a term" onClose={() => setIsOpen(false)}>
                <RowGroup role="radiogroup" aria-label="Term">
                    {terms.map(term => (
                        <RadioRow
                            key={term.id}
                            title={term.name}
                            subtitle={describeTerm(term)}
                            isSelected={term.id === selectedTerm.id}
                            onPress={() => selectTerm(term.id)}
                        />
                    ))}
                </RowGroup>
            </ModalSheet>
        </>
    );
}

TermPicker.propTypes = {
    terms: PropTypes.arrayOf(termPropType).isRequired,
    selectedTerm: termPropType.isRequired,
    onSelect: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    chip: { maxWidth: '38%' },
});
