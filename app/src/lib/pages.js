/** Returns the items of every page of an infinite query's `data`, without repeated ids. */
export function listPageItems(data) {
    const items = data?.pages.flatMap(page => page.items) ?? [];
    return [...new Map(items.map(item => [item.id, item])).values()];
}

export function trimPages({ pages, pageParams }, pageCount) {
    return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
