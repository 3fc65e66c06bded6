import PropTypes from 'prop-types';

import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { queryPropType } from '../../components/propTypes';
import { QueryList } from '../../components/QueryList';
import { RowGroupItem } from '../../components/RowGroupItem';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAuthSession } from '../../hooks/useAuthSession';
import { isRateLimitError } from '../../lib/apiErrors';
import { PersonRow } from './PersonRow';
import { SignInNotice } from './SignInNotice';

export function SearchResults({ query, searchText, isFiltered, onClearFilter }) {
    const { isSignedIn } = useAuthSession();
    const people = query.data?.items ?? [];
    const signInNotice = !isSignedIn && !isFiltered && (
        <SignInNotice message="Looking for a student?" />
    );

    if (!query.data && isRateLimitError(query.error)) {
        return (
            <ScreenScrollView>
                <Placeholder
                    icon="hourglass-outline"
                    title="Too many searches"
                    hint="Searches are limited to protect people's details. Wait a little, then try again."
                    actionLabel="Retry"
                    onActionPress={() => query.refetch()}
                />
            </ScreenScrollView>
        );
    }
    return (
        // The key returns the list to its top for each new search.
        <QueryList
            key={searchText}
            query={query}
            subject="search results"
            items={people}
            keyExtractor={person => person.id}
            keyboardDismissMode="on-drag"
            renderItem={({ item, index }) => (
                <RowGroupItem isFirst={index === 0} isLast={index === people.length - 1}>
                    <PersonRow person={item} />
                </RowGroupItem>
            )}
            header={
                query.data?.hasMore && (
                    <Notice
                        icon="funnel-outline"
                        message={`Refine your search. These are the best ${people.length} matches.`}
                    />
                )
            }
            footer={signInNotice}
            empty={
                <>
                    {signInNotice}
                    <Placeholder
                        icon="search-outline"
                        title="No one found"
                        hint="Check the spelling, or try a department or a job title."
                        actionLabel={isFiltered ? 'Search everyone' : undefined}
                        onActionPress={onClearFilter}
                    />
                </>
            }
        />
    );
}

SearchResults.propTypes = {
    query: queryPropType.isRequired,
    searchText: PropTypes.string.isRequired,
    isFiltered: PropTypes.bool.isRequired,
    onClearFilter: PropTypes.func.isRequired,
};
