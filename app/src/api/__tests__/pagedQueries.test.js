import { buildArticle, buildPage } from '../../../../dev/testing/contentBuilders';
import { seedFromCachedLists, trimCachedLists } from '../pagedQueries';
import { createQueryClient } from '../queryClient';

const LIST_KEY = ['news', 'list'];

function cachePages(queryClient, campusId, pages, updatedAt) {
    const data = { pages, pageParams: pages.map((_, index) => index) };
    queryClient.setQueryData([...LIST_KEY, campusId], data, { updatedAt });
}

test('seedFromCachedLists takes the item from the most recently updated list', () => {
    const queryClient = createQueryClient();
    cachePages(queryClient, 'north', [buildPage([buildArticle({ title: 'Old' })])], 1000);
    cachePages(queryClient, 'harbor', [buildPage([buildArticle({ title: 'New' })])], 2000);

    const seed = seedFromCachedLists(queryClient, LIST_KEY, 'clock-tower');

    expect([seed.initialData().title, seed.initialDataUpdatedAt()]).toEqual(['New', 2000]);
});

test('trimCachedLists keeps the first five pages and their age', () => {
    const queryClient = createQueryClient();
    const pages = Array.from({ length: 40 }, (_, index) => buildPage([], `cursor-${index}`));
    cachePages(queryClient, 'north', pages, 1000);

    trimCachedLists(queryClient, LIST_KEY);

    const { data, dataUpdatedAt } = queryClient.getQueryState([...LIST_KEY, 'north']);
    expect([data.pages, dataUpdatedAt]).toEqual([pages.slice(0, 5), 1000]);
});
