export function createFakeClipboardService() {
    const copiedTexts = [];
    return {
        copiedTexts,
        async copyText(text) {
            copiedTexts.push(text);
        },
    };
}
