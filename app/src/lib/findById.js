/** `items` is undefined until its query has loaded. */
export function findById(items, id) {
    return items?.find(item => item.id === id);
}
