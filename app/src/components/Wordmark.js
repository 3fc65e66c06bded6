import PropTypes from 'prop-types';
import { Text } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';

export function Wordmark({ size = 22 }) {
    const { colors } = useAppTheme();

    return (
        <AppText
            role="heading"
            aria-label="Campus Guide"
            variant="title"
            allowFontScaling={false}
            style={{ fontSize: size, lineHeight: size * 1.25, letterSpacing: -0.4 }}
        >
            Campus<Text style={{ color: colors.wordmarkAccent }}>Guide</Text>
        </AppText>
    );
}

Wordmark.propTypes = {
    size: PropTypes.number,
};
