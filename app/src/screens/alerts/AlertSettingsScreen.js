import { useState } from 'react';

import { ChipRow } from '../../components/ChipRow';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useAlertCategories } from '../../hooks/useAlertCategories';
import { useCampuses } from '../../hooks/useCampuses';
import { usePushStatus } from '../../hooks/usePushStatus';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { CategorySwitches } from './CategorySwitches';
import { PushStatusNotice } from './PushStatusNotice';

export function AlertSettingsScreen() {
    const { data: campuses = [] } = useCampuses();
    const categoriesQuery = useAlertCategories();
    const { hasUnsentChanges } = usePushStatus();
    const selectedCampusId = useSelectedCampusId();
    const [chosenCampusId, setChosenCampusId] = useState(selectedCampusId);
    const campusId = chosenCampusId ?? campuses[0]?.id;

    return (
        <Screen title="Alerts">
            <ScreenScrollView>
                <PushStatusNotice />
                <RowGroup>
                    <ListRow
                        icon="warning"
                        tone="error"
                        title="Emergencies"
                        subtitle="From every campus"
                        value="Always on"
                    />
                </RowGroup>
                {campuses.length > 1 && (
                    <>
                        <SectionHeader title="Choose other alerts for" />
                        <ChipRow
                            aria-label="Campus"
                            isInset={false}
                            options={campuses.map(({ id, name }) => ({ value: id, label: name }))}
                            value={campusId}
                            onChange={setChosenCampusId}
                        />
                    </>
                )}
                <QueryContent
                    query={categoriesQuery}
                    skeleton={<ListSkeleton rowCount={6} />}
                    subject="the alert categories"
                    hasStatusBar={false}
                    isCompact
                >
                    {categories =>
                        campusId && <CategorySwitches campusId={campusId} categories={categories} />
                    }
                </QueryContent>
                {hasUnsentChanges && (
                    <Notice
                        icon="cloud-offline-outline"
                        tone="inverse"
                        message="Saved on this phone. Your changes apply once we can reach the university."
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
}
