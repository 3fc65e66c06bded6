import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';
import { liveStatusPropType } from './busPropTypes';
import { LiveStatusLine } from './LiveStatusLine';

export function SheetHeading({ leading, title, subtitle, status, action }) {
    return (
        <View style={styles.heading}>
            {leading}
            <View style={styles.text}>
                <AppText role="heading" variant="heading">
                    {title}
                </AppText>
                <View style={styles.details}>
                    <AppText variant="secondary">{subtitle}</AppText>
                    <LiveStatusLine status={status} />
                </View>
            </View>
            {action}
        </View>
    );
}

SheetHeading.propTypes = {
    leading: PropTypes.element.isRequired,
    title: PropTypes.string.isRequired,
    subtitle: PropTypes.string.isRequired,
    status: liveStatusPropType.isRequired,
    action: PropTypes.element,
};

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
