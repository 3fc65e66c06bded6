function getSubscribedCategories(subscriptions, campusId) {
    return subscriptions.find(subscription => subscription.campusId === campusId)?.categories ?? [];
}

function replaceCategories(subscriptions, campusId, categories) {
    const otherSubscriptions = subscriptions.filter(
        subscription => subscription.campusId !== campusId,
    );
    return [...otherSubscriptions, { campusId, categories }];
}

export function isSubscribed(subscriptions, campusId, categoryId) {
    return getSubscribedCategories(subscriptions, campusId).includes(categoryId);
}

/** A campus with no categories keeps its entry, which records that the user has decided. */
export function hasCampusEntry(subscriptions, campusId) {
    return subscriptions.some(subscription => subscription.campusId === campusId);
}

export function setCategorySubscription(subscriptions, campusId, categoryId, isEnabled) {
    const otherCategories = getSubscribedCategories(subscriptions, campusId).filter(
        id => id !== categoryId,
    );
    const categories = isEnabled ? [...otherCategories, categoryId] : otherCategories;
    return replaceCategories(subscriptions, campusId, categories);
}

/** Sets the subscription of campusId to the advisory categories among alertCategories. */
export function subscribeToAdvisories(subscriptions, campusId, alertCategories) {
    const advisoryIds = alertCategories
        .filter(category => category.severity === 'advisory')
        .map(category => category.id);
    return replaceCategories(subscriptions, campusId, advisoryIds);
}
