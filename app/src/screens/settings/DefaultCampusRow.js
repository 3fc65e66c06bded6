import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { useSelectedCampus } from '../../hooks/useSelectedCampus';
import { CampusSwitcherSheet } from '../campuses/CampusSwitcherSheet';

export function DefaultCampusRow() {
    const campus = useSelectedCampus();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <>
            <ListRow
                icon="location-outline"
                title="Default campus"
                value={campus?.name}
                onPress={() => setIsSheetVisible(true)}
            />
            <CampusSwitcherSheet
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
            />
        </>
    );
}
