/** Returns the least recently updated entries that must go for the rest to fit `maxTotalLength`. */
export function selectEvictedEntries(entries, maxTotalLength) {
    const newestFirst = [...entries].sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
    let totalLength = 0;
    return newestFirst.filter(entry => {
        totalLength += entry.length;
        return totalLength > maxTotalLength;
    });
}
