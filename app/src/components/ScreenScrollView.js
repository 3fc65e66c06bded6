import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { stylePropType } from './propTypes';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

export function ScreenScrollView({ onRefresh, contentContainerStyle, ...scrollViewProps }) {
    const paddingBottom = useBottomInset() + spacing.lg;

    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={useRefreshControl(onRefresh)}
            contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
            {...scrollViewProps}
        />
    );
}

ScreenScrollView.propTypes = {
    onRefresh: PropTypes.func,
    contentContainerStyle: stylePropType,
};

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
