import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

/** The vertical bar that marks a row with its course's color. */
export function CourseBar({ color }) {
    return <View style={[styles.bar, { backgroundColor: color }]} />;
}

CourseBar.propTypes = {
    color: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
    bar: { alignSelf: 'stretch', width: 3, borderRadius: 2 },
});
