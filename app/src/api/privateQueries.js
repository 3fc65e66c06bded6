const PRIVATE_KEY_PREFIX = 'private';

/** Builds the key of a query whose data belongs to one signed-in user. */
export function buildPrivateQueryKey(userId, ...keyParts) {
    return [PRIVATE_KEY_PREFIX, userId, ...keyParts];
}

/** Cancels and erases every private query, except those of `retainedUserId`. */
export function removePrivateQueries(queryClient, retainedUserId) {
    queryClient.removeQueries({
        queryKey: [PRIVATE_KEY_PREFIX],
        predicate: ({ queryKey: [, userId] }) => userId !== retainedUserId,
    });
}
