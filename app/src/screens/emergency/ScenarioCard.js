import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useChecklistProgress } from '../../hooks/useChecklistProgress';
import { formatCount } from '../../lib/text';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { ChecklistItemRow } from './ChecklistItemRow';

// A university names its own scenarios, so icons are matched by keyword.
const SCENARIO_ICONS = [
    [/fire/i, 'flame-outline'],
    [/shelter/i, 'home-outline'],
    [/weather|storm|tornado|flood/i, 'thunderstorm-outline'],
    [/earthquake/i, 'pulse-outline'],
    [/medical/i, 'medkit-outline'],
    [/threat|lockdown/i, 'lock-closed-outline'],
    [/evacuat/i, 'exit-outline'],
];

function getScenarioIcon(scenario) {
    return SCENARIO_ICONS.find(([pattern]) => pattern.test(scenario))?.[1] ?? 'list-outline';
}

export function ScenarioCard({ scenario, items, isExpanded, onToggle }) {
    const { colors } = useAppTheme();
    const { doneItemIds, setItemDone, resetItems } = useChecklistProgress();
    const doneCount = items.filter(item => doneItemIds.has(item.id)).length;

    return (
        <Card style={styles.card}>
            <ListRow
                isFlush
                aria-expanded={isExpanded}
                icon={getScenarioIcon(scenario)}
                title={scenario}
                subtitle={
                    doneCount > 0
                        ? `${doneCount} of ${items.length} done`
                        : formatCount(items.length, 'step', 'steps')
                }
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                onPress={onToggle}
            />
            {isExpanded && (
                <View style={styles.items}>
                    <View style={[styles.progressTrack, { backgroundColor: colors.border }]}>
                        <View
                            style={{
                                flex: doneCount / items.length,
                                backgroundColor: colors.success,
                            }}
                        />
                    </View>
                    {items.map(item => (
                        <ChecklistItemRow
                            key={item.id}
                            text={item.text}
                            isDone={doneItemIds.has(item.id)}
                            onChange={isDone => setItemDone(item.id, isDone)}
                        />
                    ))}
                    {doneCount > 0 && (
                        <Button
                            variant="text"
                            icon="refresh"
                            label="Reset ticks"
                            onPress={() => resetItems(items.map(item => item.id))}
                        />
                    )}
                </View>
            )}
        </Card>
    );
}

ScenarioCard.propTypes = {
    scenario: PropTypes.string.isRequired,
    items: PropTypes.arrayOf(
        PropTypes.shape({ id: PropTypes.string.isRequired, text: PropTypes.string.isRequired }),
    ).isRequired,
    isExpanded: PropTypes.bool.isRequired,
    onToggle: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
    items: { paddingBottom: spacing.sm },
    progressTrack: {
        flexDirection: 'row',
        height: spacing.xs,
        marginBottom: spacing.sm,
        borderRadius: radii.pill,
        overflow: 'hidden',
    },
});
