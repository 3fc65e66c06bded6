import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import {
    LABEL_FONT_SIZE,
    LABEL_LINE_HEIGHT,
    LABEL_TOP_OFFSET,
    placeLabels,
} from '../../lib/mapLabels';
import { fontFamilies, radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { coordinatesPropType } from './mapPropTypes';

/** Labels the pins with views. The text does not scale, because its box is computed in advance. */
export const MapLabels = memo(function MapLabels({ Marker, pins, viewport }) {
    const { colors } = useAppTheme();
    const size = useWindowDimensions();
    const textStyle = { color: colors.map.label, textShadowColor: colors.map.labelHalo };
    const selectedBoxStyle = { backgroundColor: colors.map.selectedBuilding };

    return placeLabels(pins, viewport, size).map(({ id, coordinates, lines, box, isSelected }) => (
        <Marker key={id} coordinates={coordinates} isLabel>
            <View aria-hidden testID="map-label" style={[styles.label, { width: box.width }]}>
                <View style={isSelected && [styles.selectedBox, selectedBoxStyle]}>
                    <Text
                        allowFontScaling={false}
                        numberOfLines={lines.length}
                        style={[
                            styles.text,
                            isSelected ? { color: colors.onAccent } : [styles.halo, textStyle],
                        ]}
                    >
                        {lines.join('\n')}
                    </Text>
                </View>
            </View>
        </Marker>
    ));
});

MapLabels.propTypes = {
    Marker: PropTypes.elementType.isRequired,
    pins: PropTypes.arrayOf(
        PropTypes.shape({
            id: PropTypes.string.isRequired,
            coordinates: coordinatesPropType.isRequired,
            name: PropTypes.string.isRequired,
            code: PropTypes.string.isRequired,
            isSelected: PropTypes.bool.isRequired,
        }),
    ).isRequired,
    viewport: PropTypes.shape({
        center: coordinatesPropType.isRequired,
        zoom: PropTypes.number.isRequired,
        bearing: PropTypes.number.isRequired,
    }).isRequired,
};

const styles = StyleSheet.create({
    label: { paddingTop: LABEL_TOP_OFFSET },
    selectedBox: { borderRadius: radii.sm },
    text: {
        fontFamily: fontFamilies.semiBold,
        fontSize: LABEL_FONT_SIZE,
        lineHeight: LABEL_LINE_HEIGHT,
        textAlign: 'center',
    },
    halo: { textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 3 },
});
