import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

/** One line of detail, such as opening hours. Renders nothing when `text` is empty. */
export function IconText({ icon, text }) {
    if (text === '') {
        return null;
    }
    return (
        <View style={styles.row}>
            <View style={styles.icon}>
                <Icon name={icon} size={16} color="textSecondary" />
            </View>
            <AppText style={styles.text}>{text}</AppText>
        </View>
    );
}

IconText.propTypes = {
    icon: PropTypes.string.isRequired,
    text: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
    icon: { marginTop: 2 },
    text: { flex: 1, fontSize: 14 },
});
