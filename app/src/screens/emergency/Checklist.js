import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { useChecklistProgress } from '../../hooks/useChecklistProgress';
import { useEmergencyContent } from '../../hooks/useEmergencyContent';
import { groupChecklistItems } from '../../lib/emergencyContent';
import { ScenarioCard } from './ScenarioCard';

export function Checklist() {
    const groups = groupChecklistItems(useEmergencyContent().checklistItems);
    const { doneItemIds } = useChecklistProgress();
    const startedGroups = groups.filter(({ items }) => items.some(({ id }) => doneItemIds.has(id)));
    // Scenarios start collapsed, so that all of them fit on the screen, unless one is in progress.
    const [expandedScenarios, setExpandedScenarios] = useState(
        startedGroups.map(({ scenario }) => scenario),
    );

    function toggleScenario(scenario) {
        setExpandedScenarios(scenarios =>
            scenarios.includes(scenario)
                ? scenarios.filter(name => name !== scenario)
                : [...scenarios, scenario],
        );
    }

    return (
        <>
            <AppText variant="secondary">
                Choose what is happening, then tick off each step.
            </AppText>
            {groups.map(({ scenario, items }) => (
                <ScenarioCard
                    key={scenario}
                    scenario={scenario}
                    items={items}
                    isExpanded={expandedScenarios.includes(scenario)}
                    onToggle={() => toggleScenario(scenario)}
                />
            ))}
        </>
    );
}
