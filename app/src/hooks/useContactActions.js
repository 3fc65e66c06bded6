import { useToast } from '../components/ToastProvider';
import { useServices } from './useServices';

/** Starts a call or an email. When the device cannot, a toast shows the value and copies it. */
export function useContactActions() {
    const { linking, clipboard } = useServices();
    const showToast = useToast();

    function offerCopy(message, value) {
        showToast(message, { actionLabel: 'Copy', onActionPress: () => clipboard.copyText(value) });
    }

    async function callPhone(phone) {
        if (!(await linking.placeCall(phone))) {
            offerCopy(`This device can't place calls. The number is ${phone}.`, phone);
        }
    }

    async function sendEmail(address) {
        if (!(await linking.composeEmail(address))) {
            offerCopy(`No mail app is set up. The address is ${address}.`, address);
        }
    }

    return { callPhone, sendEmail };
}
