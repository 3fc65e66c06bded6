import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';

import { stylePropType } from './propTypes';

/** A Pressable with a button role and press feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

Touchable.propTypes = {
    role: PropTypes.string,
    style: stylePropType,
};

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});
