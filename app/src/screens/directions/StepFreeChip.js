import { Chip } from '../../components/Chip';
import { stepFreeChoicePropType } from './directionsPropTypes';

export function StepFreeChip({ choice }) {
    return (
        <Chip
            label="Step-free"
            icon="accessibility-outline"
            isSelected={choice.isStepFree}
            onPress={choice.toggleStepFree}
        />
    );
}

StepFreeChip.propTypes = {
    choice: stepFreeChoicePropType.isRequired,
};
