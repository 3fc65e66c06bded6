import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { stylePropType } from './propTypes';
import { Touchable } from './Touchable';

export function TextLink({ label, color = 'accentText', style, ...touchableProps }) {
    return (
        <Touchable role="link" style={[styles.link, style]} {...touchableProps}>
            <AppText variant="secondaryStrong" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
}

TextLink.propTypes = {
    label: PropTypes.string.isRequired,
    color: PropTypes.string,
    style: stylePropType,
};

const styles = StyleSheet.create({
    link: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
