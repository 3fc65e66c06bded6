import { useState } from 'react';

import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { FavoriteBuildingList } from '../buildings/FavoriteBuildingList';
import { StarredStopList } from '../buses/StarredStopList';
import { SavedContactList } from '../directory/SavedContactList';
import { ReminderList } from '../events/ReminderList';

const SECTIONS = [
    { value: 'buildings', label: 'Buildings', List: FavoriteBuildingList },
    { value: 'stops', label: 'Stops', List: StarredStopList },
    { value: 'contacts', label: 'Contacts', List: SavedContactList },
    { value: 'reminders', label: 'Reminders', List: ReminderList },
];

export function FavoritesScreen() {
    const [sectionValue, setSectionValue] = useState('buildings');
    const { List } = SECTIONS.find(section => section.value === sectionValue);

    return (
        <Screen title="Favourites">
            <ChipRow
                aria-label="Kind of favourite"
                options={SECTIONS}
                value={sectionValue}
                onChange={setSectionValue}
            />
            <List />
        </Screen>
    );
}
