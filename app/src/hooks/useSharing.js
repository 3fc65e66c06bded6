import { useState } from 'react';

import { useToast } from '../components/ToastProvider';
import { useServices } from './useServices';

/** Returns the share actions, which report a failure in a toast. */
export function useSharing() {
    const { sharing } = useServices();
    const showToast = useToast();
    const [isSharing, setIsSharing] = useState(false);

    async function runShare(share, failureMessage) {
        setIsSharing(true);
        try {
            await share();
        } catch {
            showToast(failureMessage);
        } finally {
            setIsSharing(false);
        }
    }

    return {
        isSharing,
        shareArticle: ({ title, url }) =>
            runShare(() => sharing.shareLink({ title, url }), "Couldn't share this article."),
        sharePhoto: ({ url }) =>
            runShare(() => sharing.sharePhoto(url), "Couldn't share this photo. Please try again."),
    };
}
