import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { getCategoryColors } from '../lib/colors';
import { getInitials } from '../lib/text';
import { radii } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';

export function Avatar({ name, size = 44 }) {
    const { colors } = useAppTheme();
    const { tint, text } = getCategoryColors(colors.categories, name);

    return (
        <View
            aria-hidden
            style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}
        >
            <AppText
                variant="cardTitle"
                color={text}
                allowFontScaling={false}
                style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
            >
                {getInitials(name)}
            </AppText>
        </View>
    );
}

Avatar.propTypes = {
    name: PropTypes.string.isRequired,
    size: PropTypes.number,
};

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
