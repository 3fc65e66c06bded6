import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ControlSurface } from '../../components/ControlSurface';
import { Icon } from '../../components/Icon';
import { radii, spacing } from '../../theme/tokens';

/** Looks like the search field, and opens the search that replaces the map. */
export function SearchButton({ onPress }) {
    return (
        <ControlSurface
            fill="surface"
            borderRadius={radii.pill}
            isFloating
            aria-label="Search by building, code or department"
            contentStyle={styles.content}
            onPress={onPress}
        >
            <Icon name="search" />
            <AppText color="textSecondary" numberOfLines={1} style={styles.label}>
                Building, code or department
            </AppText>
        </ControlSurface>
    );
}

SearchButton.propTypes = {
    onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    content: { minHeight: 50, gap: spacing.md, paddingHorizontal: spacing.lg },
    label: { flex: 1, fontSize: 16 },
});
