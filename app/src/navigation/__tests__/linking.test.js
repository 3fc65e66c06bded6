import { getStateFromPath } from '@react-navigation/native';

import { linking } from '../linking';
import { stackRoutes, tabRoutes } from '../routes';

const linkedRoutes = stackRoutes.filter(route => route.path !== undefined);

const getRoutes = path => getStateFromPath(path, linking.config)?.routes;

test.each(linkedRoutes)('the link $path opens $name above the tabs', ({ name, path }) => {
    const routes = getRoutes(path.replace(/:\w+\??/g, 'example-id'));

    expect(routes.map(route => route.name)).toEqual(['Tabs', name]);
});

test.each(tabRoutes)('the link "$path" opens the $name tab', ({ name, path }) => {
    expect(getRoutes(path)).toMatchObject([{ name: 'Tabs', state: { routes: [{ name }] } }]);
});

test('a link decodes an id that contains a colon', () => {
    expect(getRoutes('buildings/north%3Aw12').at(-1).params).toEqual({ buildingId: 'north:w12' });
});

test('an unknown link matches no route', () => {
    expect(getRoutes('no-such-screen')).toBeUndefined();
});
