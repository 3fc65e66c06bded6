import { useToast } from '../components/ToastProvider';
import { useServices } from './useServices';

/** Returns a function that opens a web address, and shows a toast when the device cannot. */
export function useOpenUrl() {
    const { linking } = useServices();
    const showToast = useToast();

    return async function openUrl(url) {
        if (!(await linking.openUrl(url))) {
            showToast("Couldn't open the link.");
        }
    };
}
