export function createFakeSharingService() {
    const sharedLinks = [];
    const sharedPhotoUrls = [];

    return {
        async shareLink(link) {
            sharedLinks.push(link);
        },
        async sharePhoto(url) {
            sharedPhotoUrls.push(url);
        },

        sharedLinks,
        sharedPhotoUrls,
    };
}
