import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useDistanceUnits } from '../../hooks/useDistanceUnits';
import { formatDistance } from '../../lib/distance';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { stepPropType } from './directionsPropTypes';
import { ManeuverIcon } from './ManeuverIcon';

export function RouteStepList({ steps, focusedStep, onStepPress }) {
    const { colors } = useAppTheme();
    const distanceUnits = useDistanceUnits();

    function renderIcon(step) {
        const [backgroundColor, color] =
            step === focusedStep
                ? [colors.guidanceFill, colors.onFill]
                : [colors.guidanceTint, colors.guidance];
        return (
            <View style={[styles.iconTile, { backgroundColor }]}>
                <ManeuverIcon maneuver={step.maneuver} size={22} color={color} />
            </View>
        );
    }

    return (
        <View role="list" aria-label="Steps">
            {steps.map((step, index) => (
                <View key={index} role="listitem">
                    <Divider />
                    <ListRow
                        isFlush
                        hasChevron={false}
                        leading={renderIcon(step)}
                        title={step.text}
                        value={
                            step.distanceM > 0
                                ? formatDistance(step.distanceM, distanceUnits)
                                : undefined
                        }
                        onPress={onStepPress && (() => onStepPress(step))}
                    />
                </View>
            ))}
        </View>
    );
}

RouteStepList.propTypes = {
    steps: PropTypes.arrayOf(stepPropType).isRequired,
    focusedStep: stepPropType,
    onStepPress: PropTypes.func,
};

const styles = StyleSheet.create({
    iconTile: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 36,
        height: 36,
        borderRadius: radii.md,
    },
});
