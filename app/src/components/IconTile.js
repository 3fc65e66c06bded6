import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { TONE_TOKENS } from '../theme/tones';
import { useThemeColor } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { tonePropType } from './propTypes';

export function IconTile({ icon, tone = 'accent', size = 40, isRound = false }) {
    const { foreground, background } = TONE_TOKENS[tone];
    const backgroundColor = useThemeColor(background);
    const borderRadius = size * (isRound ? 0.5 : 0.3);

    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
            <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
        </View>
    );
}

IconTile.propTypes = {
    icon: PropTypes.string.isRequired,
    tone: tonePropType,
    size: PropTypes.number,
    isRound: PropTypes.bool,
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
