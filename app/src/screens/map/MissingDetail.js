import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { queryPropType } from '../../components/propTypes';
import { QueryContent } from '../../components/QueryContent';
import { spacing } from '../../theme/tokens';

/** Fills a sheet whose building or parking lot is loading, failed to load or no longer exists. */
export function MissingDetail({ query, subject, closeButton }) {
    const notFoundPlaceholder = (
        <Placeholder
            isCompact
            icon="help-circle-outline"
            title={`This ${subject} is no longer listed`}
            hint="It may have been renamed or closed."
        />
    );

    return (
        <View style={styles.row}>
            <View style={styles.content}>
                {query.error?.status === 404 ? (
                    notFoundPlaceholder
                ) : (
                    <QueryContent
                        isCompact
                        query={query}
                        subject={`this ${subject}`}
                        skeleton={<ListSkeleton rowCount={2} />}
                    >
                        {() => notFoundPlaceholder}
                    </QueryContent>
                )}
            </View>
            {closeButton}
        </View>
    );
}

MissingDetail.propTypes = {
    query: queryPropType.isRequired,
    subject: PropTypes.string.isRequired,
    closeButton: PropTypes.element,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    content: { flex: 1, gap: spacing.md },
});
