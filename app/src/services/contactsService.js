import { Contact } from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { splitPersonName } from '../lib/people';

const WORK_LABEL = 'work';
// Email.TYPE_WORK and Phone.TYPE_WORK of Android's ContactsContract.
const ANDROID_WORK_EMAIL_TYPE = 2;
const ANDROID_WORK_PHONE_TYPE = 3;

function presentIosForm({ name, title, department, email, phone }) {
    return Contact.presentCreateForm({
        ...splitPersonName(name),
        jobTitle: title,
        department,
        emails: email ? [{ label: WORK_LABEL, address: email }] : [],
        phones: phone ? [{ label: WORK_LABEL, number: phone }] : [],
    });
}

// expo-contacts sends the name in the intent's "data" extra, where Android's Contacts app ignores it.
function presentAndroidForm({ name, title, email, phone }) {
    return startActivityAsync('android.intent.action.INSERT', {
        type: 'vnd.android.cursor.dir/contact',
        extra: {
            name,
            ...(title && { job_title: title }),
            ...(email && { email, email_type: ANDROID_WORK_EMAIL_TYPE }),
            ...(phone && { phone, phone_type: ANDROID_WORK_PHONE_TYPE }),
            finishActivityOnSaveCompleted: true,
        },
    });
}

export function createContactsService() {
    return {
        /** Opens the system's new-contact form, which needs no permission, and awaits its closing. */
        async openNewContactForm(person) {
            await (Platform.OS === 'android' ? presentAndroidForm(person) : presentIosForm(person));
        },
    };
}
