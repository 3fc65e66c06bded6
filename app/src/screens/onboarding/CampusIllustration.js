import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const BUILDINGS = [
    { x: 4, y: 4, width: 68, height: 34 },
    { x: 106, y: -6, width: 60, height: 44 },
    { x: 182, y: -2, width: 56, height: 40 },
    { x: 272, y: 0, width: 80, height: 38 },
    { x: 10, y: 68, width: 60, height: 52 },
    { x: 108, y: 148, width: 64, height: 40 },
    { x: 188, y: 148, width: 50, height: 40 },
    { x: 274, y: 148, width: 76, height: 40 },
];
const PATHS = 'M-30 52H390M-30 134H390M88 -30V200M256 -30V200M88 52L256 134M256 52L88 134';
const WALKING_ROUTE = 'M40 134H88L256 52V94H276';

/** A decorative campus map with a walking route, in the map's theme colors. */
export function CampusIllustration() {
    const { map } = useAppTheme().colors;

    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: map.land }]}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 360 170"
                preserveAspectRatio="xMidYMid slice"
            >
                <G transform="rotate(-6 180 85)" strokeLinecap="round" strokeLinejoin="round">
                    <Rect x={96} y={60} width={152} height={66} rx={6} fill={map.green} />
                    <Circle cx={30} cy={190} r={44} fill={map.water} />
                    <Path d={PATHS} stroke={map.path} strokeWidth={7} fill="none" />
                    {BUILDINGS.map((building, index) => (
                        <Rect
                            key={index}
                            rx={3}
                            fill={map.building}
                            stroke={map.buildingOutline}
                            {...building}
                        />
                    ))}
                    <Path d={WALKING_ROUTE} stroke={map.route} strokeWidth={6} fill="none" />
                    <Rect
                        x={276}
                        y={68}
                        width={66}
                        height={52}
                        rx={3}
                        fill={map.selectedBuilding}
                    />
                    <Circle
                        cx={309}
                        cy={94}
                        r={7}
                        fill={map.pin}
                        stroke={map.pinOutline}
                        strokeWidth={3}
                    />
                    <Circle cx={40} cy={134} r={18} fill={map.location} opacity={0.2} />
                    <Circle
                        cx={40}
                        cy={134}
                        r={7}
                        fill={map.location}
                        stroke={map.pinOutline}
                        strokeWidth={3}
                    />
                </G>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { height: 170, borderRadius: radii.sheet, overflow: 'hidden' },
});
