import { screen, waitFor } from '@testing-library/react-native';

import { stubApi, stubApiError } from '../../../../../dev/testing/api';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { pressControl } from '../../../../../dev/testing/interactions';
import {
    buildWalkingRoute,
    offsetCoordinates,
    stubMapApi,
} from '../../../../../dev/testing/mapBuilders';
import {
    advanceSeconds,
    createMapServices,
    getMapFeatures,
    moveUser,
} from '../../../../../dev/testing/mapInteractions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { DirectionsScreen } from '../DirectionsScreen';

const STEP_FREE_STORES = { mapPreferences: { isStepFree: true } };
const findRoute = () => screen.findByText('Turn right onto Library Lane');

function renderDirections(options) {
    return renderScreen(DirectionsScreen, {
        params: { buildingId: 'north-lib' },
        services: createMapServices(),
        ...options,
    });
}

let requests;

beforeEach(() => {
    stubMapApi();
    requests = stubApi('GET /route', buildWalkingRoute());
});

describe('route preview', () => {
    it("requests the route from the user's position to the building", async () => {
        await renderDirections();
        await findRoute();
        expect(requests[0].searchParams).toMatchObject({
            from: '38.213443,-96.455531',
            toBuildingId: 'north-lib',
        });
    });

    it.each([1, 2])('draws the whole line at font scale %d', async fontScale => {
        setFontScale(fontScale);
        await renderDirections();
        await findRoute();
        await waitFor(() =>
            expect(getMapFeatures('lines')[0].geometry.coordinates).toEqual(
                buildWalkingRoute().line,
            ),
        );
    });

    it.each([
        ['DE', /^200 m · arrive/],
        ['US', /^660 ft · arrive/],
    ])('shows the distance in the units of region %s', async (regionCode, expectedText) => {
        const services = createMapServices();
        services.locale.setRegionCode(regionCode);
        await renderDirections({ services });
        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it('requests a parking lot by its position', async () => {
        await renderDirections({ params: { parkingLotId: 'north-visitor-lot' } });
        await findRoute();
        expect(Object.keys(requests[0].searchParams)).toEqual(['from', 'to']);
    });

    it('keeps the route when the user moves a few metres', async () => {
        const { services } = await renderDirections();
        await findRoute();
        moveUser(services, [10, 0]);
        expect(screen.getByText('Turn right onto Library Lane')).toBeOnTheScreen();
        expect(requests).toHaveLength(1);
    });

    it('swaps the start and the destination', async () => {
        await renderDirections();
        await findRoute();
        await pressControl('Swap start and destination');
        await findRoute();
        expect(requests[1].searchParams).toMatchObject({
            fromBuildingId: 'north-lib',
            to: '38.213443,-96.455531',
        });
    });

    it('marks a pressed step on the map', async () => {
        await renderDirections();
        await pressControl(/Turn right onto Library Lane/);
        const selectedPoint = getMapFeatures('points').find(point => point.properties.isSelected);
        expect(selectedPoint.geometry.coordinates).toEqual(offsetCoordinates(0, 100));
    });

    it('says when the chosen start is the destination', async () => {
        await renderDirections();
        await pressControl('From: My location');
        await pressControl(/Main Library/);
        expect(await screen.findByText("You're already there")).toBeOnTheScreen();
    });

    it('offers the maps app when there is no walking route', async () => {
        stubApiError('GET /route', 404, 'walking_route_not_found');
        const { services } = await renderDirections();
        await pressControl('Open in Maps');
        expect(services.linking.openedUrls).toEqual([expect.stringMatching(/^https:.*=38\.214/)]);
    });

    it('offers the maps app after a server error', async () => {
        stubApiError('GET /route');
        const { services } = await renderDirections();
        await pressControl('Open in Maps');
        expect(services.linking.openedUrls).toEqual([expect.stringMatching(/^https:.*=38\.214/)]);
    });

    it('loads the route on Retry after a server error', async () => {
        stubApiError('GET /route');
        await renderDirections();
        await screen.findByText('Something went wrong');
        stubApi('GET /route', buildWalkingRoute());
        await pressControl('Retry');
        expect(await findRoute()).toBeOnTheScreen();
    });

    it('says when the destination no longer exists', async () => {
        await renderDirections({ params: { buildingId: 'north-old' } });
        expect(await screen.findByText('This destination is no longer listed')).toBeOnTheScreen();
    });
});

describe('route preview without a location', () => {
    it('asks for the permission when it is first needed', async () => {
        const { services } = await renderDirections({
            services: createMapServices('undetermined'),
        });
        await findRoute();
        expect(services.location.promptCount).toBe(1);
    });

    it('asks for a start building when the permission is denied', async () => {
        await renderDirections({ services: createMapServices('denied') });
        await screen.findByText('Location is off');
        await pressControl(/Science Hall/);
        await findRoute();
        expect(requests[0].searchParams.fromBuildingId).toBe('north-sci');
    });

    it('has no Start button', async () => {
        await renderDirections({ services: createMapServices('denied') });
        await pressControl(/Science Hall/);
        await findRoute();
        expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
    });

    async function renderWithoutSignal() {
        jest.useFakeTimers({ advanceTimers: true });
        const services = createMapServices();
        services.location.setHasSignal(false);
        await renderDirections({ services });
        await screen.findByText('Finding your location…');
        await advanceSeconds(15);
        return services;
    }

    it('asks for a start building when no fix comes within 15 s', async () => {
        await renderWithoutSignal();
        expect(screen.getByText("Can't find your location")).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /Science Hall/ })).toBeOnTheScreen();
    });

    it('does not route from an approximate location', async () => {
        const services = createMapServices();
        services.location.moveTo(offsetCoordinates(900, 0), 3000);
        await renderDirections({ services });
        expect(await screen.findByText('Finding your location…')).toBeOnTheScreen();
        expect(requests).toHaveLength(0);
    });

    it('looks for the location again on Retry', async () => {
        await renderWithoutSignal();
        await pressControl('Retry');
        expect(await screen.findByText('Finding your location…')).toBeOnTheScreen();
    });
});

describe('step-free route preview', () => {
    it('keeps the choice after a restart', async () => {
        const { services, unmount } = await renderDirections();
        await pressControl('Step-free', 'checkbox');
        await findRoute();
        unmount();
        await renderDirections({ services });
        expect(await screen.findByRole('checkbox', { name: 'Step-free' })).toBeChecked();
        expect(requests.at(-1).searchParams.isStepFree).toBe('true');
    });

    it("says when the entrance's accessibility is unknown", async () => {
        stubApi('GET /route', buildWalkingRoute({ entranceAccessibility: 'unknown' }));
        await renderDirections({ stores: STEP_FREE_STORES });
        expect(await screen.findByText(/don't know whether this entrance/)).toBeOnTheScreen();
    });

    it('does not fall back to stairs by itself', async () => {
        const failedRequests = stubApiError('GET /route', 404, 'step_free_route_not_found');
        await renderDirections({ stores: STEP_FREE_STORES });
        expect(await screen.findByText('No step-free route')).toBeOnTheScreen();
        expect(failedRequests.map(request => request.searchParams.isStepFree)).toEqual(['true']);
    });

    it('keeps the saved choice when the user accepts stairs once', async () => {
        stubApiError('GET /route', 404, 'step_free_route_not_found');
        const { services, unmount } = await renderDirections({ stores: STEP_FREE_STORES });
        await screen.findByText('No step-free route');
        const laterRequests = stubApi('GET /route', buildWalkingRoute());
        await pressControl('Show the route anyway');
        await findRoute();
        unmount();
        await renderDirections({ services });
        await findRoute();
        expect(laterRequests.map(request => request.searchParams.isStepFree)).toEqual([
            undefined,
            'true',
        ]);
    });
});
