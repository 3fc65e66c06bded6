import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { listBusRoutePaths } from '../../lib/busNetwork';
import { toCoordinates } from '../../lib/geometry';
import { createSquareProjection } from '../../lib/squareProjection';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { busRoutePropType, vehiclePropType } from './busPropTypes';

const SIZE = 64;
const PADDING = 10;

/** The outline of a route, with a dot for each vehicle. */
export function BusRouteThumbnail({ busRoute, vehicles, isDelayed }) {
    const { colors } = useAppTheme();
    const { project, pathData } = useMemo(() => {
        const paths = listBusRoutePaths(busRoute);
        const projectPoint = createSquareProjection(paths.flat(), SIZE, PADDING);
        const formatPoint = point => projectPoint(point).map(value => value.toFixed(1));
        return {
            project: projectPoint,
            pathData: paths.map(path => `M${path.map(formatPoint).join('L')}`).join(''),
        };
    }, [busRoute]);

    function renderVehicle(vehicle) {
        const [x, y] = project(toCoordinates(vehicle));
        const fill = isDelayed ? colors.controlBorder : busRoute.color;
        return (
            <Circle
                key={vehicle.id}
                cx={x}
                cy={y}
                r={5}
                fill={fill}
                stroke={colors.onFill}
                strokeWidth={2}
            />
        );
    }

    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
            <Svg width={SIZE} height={SIZE}>
                <Path
                    d={pathData}
                    fill="none"
                    stroke={busRoute.color}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
                {vehicles.map(renderVehicle)}
            </Svg>
        </View>
    );
}

BusRouteThumbnail.propTypes = {
    busRoute: busRoutePropType.isRequired,
    vehicles: PropTypes.arrayOf(vehiclePropType).isRequired,
    isDelayed: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
    frame: { borderRadius: radii.md, overflow: 'hidden' },
});
