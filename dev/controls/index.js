import { alertControls } from './alertControls';
import { authControls } from './authControls';
import { busControls } from './busControls';
import { contentControls } from './contentControls';
import { deviceControls } from './deviceControls';
import { mapControls } from './mapControls';

export const controlGroups = [
    { title: 'Alerts', controls: alertControls },
    { title: 'Location', controls: mapControls },
    { title: 'Buses', controls: busControls },
    { title: 'Sign-in', controls: authControls },
    { title: 'Content', controls: contentControls },
    { title: 'Device', controls: deviceControls },
];

async function postJson(url, body = {}) {
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`POST ${url} answered with status ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
}

/** Runs a dev control and returns the message to show, also when the control fails. */
export async function runControl(control, services) {
    const postDevApi = (path, body) => postJson(services.apiUrl + path, body);
    try {
        const result = await control.run({ services, postDevApi });
        return typeof result === 'string' ? result : `${control.label}: done`;
    } catch (error) {
        return `${control.label}: ${error.message}`;
    }
}
