import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { queryPropType } from './propTypes';
import { QueryScrollView } from './QueryScrollView';
import { QueryStatusBar } from './QueryStatusBar';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/**
 * A virtualized screen body for one query, with pull to refresh and paging. `header` remounts when
 * the list becomes empty or non-empty, so text inputs belong above the list.
 */
export function QueryList({
    query,
    subject,
    items,
    renderItem,
    skeleton,
    empty,
    header,
    footer,
    itemGap = 0,
    pageMargin = spacing.lg,
    ...listProps
}) {
    const { colors } = useAppTheme();
    const paddingBottom = useBottomInset() + spacing.lg;
    const refreshControl = useRefreshControl(query.refetch);

    const retryFailedRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;

    function loadNextPage() {
        if (query.hasNextPage && !query.isFetchingNextPage) {
            query.fetchNextPage();
        }
    }

    if (items.length === 0) {
        return (
            <QueryScrollView query={query} subject={subject} skeleton={skeleton} header={header}>
                {() => empty}
            </QueryScrollView>
        );
    }
    return (
        <>
            <QueryStatusBar
                query={{ error: query.error, refetch: retryFailedRequest }}
                style={styles.statusBar}
            />
            <FlashList
                data={items}
                renderItem={itemInfo => (
                    <View style={{ paddingBottom: itemGap }}>{renderItem(itemInfo)}</View>
                )}
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListFooterComponent={
                    <View style={styles.footer}>
                        {query.isFetchingNextPage && (
                            <ActivityIndicator
                                aria-label="Loading more"
                                color={colors.accentText}
                            />
                        )}
                        {footer}
                    </View>
                }
                onEndReached={loadNextPage}
                onEndReachedThreshold={1}
                refreshControl={refreshControl}
                // Anchoring the scroll position would hide items that a refresh adds at the top.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingHorizontal: pageMargin, paddingBottom }}
                {...listProps}
            />
        </>
    );
}

QueryList.propTypes = {
    query: queryPropType.isRequired,
    subject: PropTypes.string.isRequired,
    items: PropTypes.arrayOf(PropTypes.object).isRequired,
    renderItem: PropTypes.func.isRequired,
    skeleton: PropTypes.node,
    empty: PropTypes.node,
    header: PropTypes.node,
    footer: PropTypes.node,
    itemGap: PropTypes.number,
    pageMargin: PropTypes.number,
};

const styles = StyleSheet.create({
    statusBar: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    footer: { gap: spacing.md, paddingTop: spacing.md },
});
