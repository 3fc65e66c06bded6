import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useSavedContacts } from '../../hooks/useSavedContacts';
import { isSearchable, MAX_SEARCH_LENGTH, PERSON_TYPE_LABELS } from '../../lib/people';
import { spacing } from '../../theme/tokens';
import { SignInPrompt } from '../auth/SignInPrompt';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';

const FILTER_OPTIONS = [
    { value: null, label: 'All' },
    ...Object.entries(PERSON_TYPE_LABELS).map(([value, label]) => ({ value, label })),
];

export function DirectoryScreen() {
    const [typedText, setTypedText] = useState('');
    const [personType, setPersonType] = useState(null);
    const { query, searchText, isSignInRequired } = usePeopleSearch(typedText, personType);
    const { savedContacts } = useSavedContacts();

    function selectFilter(value) {
        Keyboard.dismiss();
        setPersonType(value);
    }

    function renderContent() {
        if (isSignInRequired) {
            return (
                <ScreenScrollView>
                    <SignInPrompt
                        title="Sign in to find students"
                        hint="Students are listed only for members of the university."
                    />
                </ScreenScrollView>
            );
        }
        if (!isSearchable(typedText) || !isSearchable(searchText)) {
            return <SearchStart personType={personType} />;
        }
        return (
            <SearchResults
                query={query}
                searchText={searchText}
                isFiltered={personType !== null}
                onClearFilter={() => setPersonType(null)}
            />
        );
    }

    return (
        <Screen title="Directory">
            <SearchField
                placeholder="Name, department or title"
                // The keyboard would cover the saved contacts that are listed before a search.
                autoFocus={savedContacts.length === 0}
                value={typedText}
                onChangeText={setTypedText}
                maxLength={MAX_SEARCH_LENGTH}
                isLoading={query.isFetching}
                style={styles.searchField}
            />
            <ChipRow
                aria-label="Kind of person"
                options={FILTER_OPTIONS}
                value={personType}
                onChange={selectFilter}
            />
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
