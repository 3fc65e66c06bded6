import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { controlGroups, runControl } from '../controls';

const PHONE_OUTER_HEIGHT = 900;

/** A phone frame that holds the app, with the dev controls beside it. */
export function PreviewShell() {
    const iframeRef = useRef(null);
    const [statusMessage, setStatusMessage] = useState('');
    const { height } = useWindowDimensions();

    async function handleControlClick(control) {
        const services = iframeRef.current.contentWindow.previewServices;
        setStatusMessage(await runControl(control, services));
    }

    function resetApp() {
        localStorage.clear();
        window.location.assign('/');
    }

    return (
        <main className="shell">
            <div className="phone" style={{ zoom: Math.min(1, height / PHONE_OUTER_HEIGHT) }}>
                <iframe ref={iframeRef} title="Campus Guide" src={window.location.href} />
            </div>
            <aside className="controls">
                <h1>Dev controls</h1>
                {controlGroups.map(({ title, controls }) => (
                    <section key={title}>
                        <h2>{title}</h2>
                        {controls.map(control => (
                            <button key={control.label} onClick={() => handleControlClick(control)}>
                                {control.label}
                            </button>
                        ))}
                    </section>
                ))}
                <section>
                    <h2>App</h2>
                    <button onClick={resetApp}>Reset to a fresh install</button>
                </section>
                <output>{statusMessage}</output>
            </aside>
        </main>
    );
}
