import { buildQueryStateScenarios } from '../support/scenarios';

const EMPTY_PAGE = { items: [], nextCursor: null };

export const scenarios = [
    { name: 'content', expectedText: '68°' },
    {
        name: 'scrolled',
        async interact({ page }) {
            await page
                .getByRole('heading', { name: 'Latest news' })
                .evaluate(heading => heading.scrollIntoView());
        },
    },
    { name: 'empty', api: { '/weather': [], '/news': EMPTY_PAGE, '/events': EMPTY_PAGE } },
    ...buildQueryStateScenarios({ name: 'sections', apiPaths: ['/weather', '/news', '/events'] }),
    {
        name: 'campus-switcher',
        interact: ({ page }) => page.getByRole('button', { name: 'change campus' }).click(),
        expectedText: 'Choose a campus',
    },
];
