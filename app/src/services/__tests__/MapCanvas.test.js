import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';
import { buildCampusSource, buildTextSource } from '../../lib/mapSources';
import { lightColors } from '../../theme/colors';
import { MapCanvas } from '../MapCanvas';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const VIEWPORT = { center: [-96, 38], zoom: 16, bearing: 0, durationMs: 500, isLinear: false };

const getNativeMap = () => screen.getByTestId('campus-map');
const findNativeViews = type => screen.root.findAll(node => node.type === type);
const getSourceIds = () => findNativeViews('RNMBXShapeSource').map(source => source.props.id);
const emitMapEvent = type =>
    fireEvent(getNativeMap(), 'mapChange', { nativeEvent: { type, payload: {} } });

async function renderCanvas({ token = 'pk.test', ...overrides } = {}) {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
    const props = {
        sources: [buildCampusSource([], lightColors.map)],
        textSource: buildTextSource([], lightColors.map),
        viewport: VIEWPORT,
        backgroundColor: lightColors.map.land,
        isDark: false,
        isOnline: true,
        ornamentBottom: 100,
        renderMarkers: ({ Marker, hasGlyphs }) =>
            !hasGlyphs && (
                <Marker coordinates={VIEWPORT.center} isLabel>
                    <Text>LIB</Text>
                </Marker>
            ),
        onPress: jest.fn(),
        onViewportChange: jest.fn(),
        ...overrides,
    };
    render(<MapCanvas {...props} />);
    const layout = { width: 390, height: 844 };
    fireEvent(await screen.findByTestId('campus-map'), 'layout', { nativeEvent: { layout } });
    return { ...props, update: changes => screen.rerender(<MapCanvas {...props} {...changes} />) };
}

function expectPlainBackground() {
    expect(JSON.parse(getNativeMap().props.styleURL).layers).toMatchObject([
        { type: 'background' },
    ]);
    expect(getSourceIds()).toEqual(['campus']);
    expect(screen.getByText('LIB')).toBeOnTheScreen();
}

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

describe('MapCanvas', () => {
    it('initializes Mapbox on first use, with telemetry off', async () => {
        const { setTelemetryEnabled } = NativeModules.RNMBXModule;
        expect(setTelemetryEnabled).not.toHaveBeenCalled();
        await renderCanvas();
        expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    });

    it("draws Mapbox's tiles and text labels with a token", async () => {
        await renderCanvas();
        expect(getNativeMap().props.styleURL).toBe(LIGHT_STYLE_URL);
        expect(getSourceIds()).toEqual(['campus', 'labels']);
    });

    it('draws a plain background and view labels without a token', async () => {
        await renderCanvas({ token: '' });
        expectPlainBackground();
    });

    it('falls back when the style fails to load', async () => {
        await renderCanvas();
        emitMapEvent('MapLoadingError');
        expectPlainBackground();
    });

    it('falls back when the style takes too long', async () => {
        jest.useFakeTimers({ advanceTimers: true });
        await renderCanvas();
        act(() => jest.advanceTimersByTime(6000));
        expectPlainBackground();
    });

    it('keeps the tiles when one fails after the style has loaded', async () => {
        await renderCanvas();
        emitMapEvent('DidFinishLoadingStyle');
        emitMapEvent('MapLoadingError');
        expect(getNativeMap().props.styleURL).toBe(LIGHT_STYLE_URL);
    });

    it('tries the tiles again after reconnecting', async () => {
        const { update } = await renderCanvas({ isOnline: false });
        emitMapEvent('MapLoadingError');
        update({ isOnline: true });
        expect(getNativeMap().props.styleURL).toBe(LIGHT_STYLE_URL);
    });

    it('passes style-spec properties in the form that Mapbox takes', async () => {
        await renderCanvas();
        const roadLayer = findNativeViews('RNMBXLineLayer').find(
            layer => layer.props.id === 'campus-road',
        );
        expect(roadLayer.props.sourceID).toBe('campus');
        expect(Object.keys(roadLayer.props.reactStyle)).toEqual([
            'lineColor',
            'lineWidth',
            'lineCap',
            'lineJoin',
        ]);
    });

    it('reports a camera change with its gesture state', async () => {
        const { onViewportChange } = await renderCanvas();
        const payload = {
            properties: { center: [1, 2], zoom: 15, heading: 30 },
            gestures: { isGestureActive: true },
        };
        fireEvent(getNativeMap(), 'cameraChanged', { nativeEvent: { payload } });
        expect(onViewportChange).toHaveBeenCalledWith({
            center: [1, 2],
            zoom: 15,
            bearing: 30,
            isGesture: true,
        });
    });

    it('moves the camera to a new viewport', async () => {
        const { update } = await renderCanvas();
        update({ viewport: { ...VIEWPORT, zoom: 18, bearing: 90 } });
        await act(async () => {});
        const [, cameraStop] = NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall;
        expect(cameraStop).toMatchObject({ zoom: 18, heading: 90, duration: 500 });
    });
});
