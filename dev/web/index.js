import { registerRootComponent } from 'expo';

import './preview.css';

const MAX_PHONE_WIDTH = 600;

// A wide window shows the shell, which loads this page again in an iframe of a phone's size.
registerRootComponent(
    window.innerWidth > MAX_PHONE_WIDTH
        ? require('./PreviewShell').PreviewShell
        : require('./PreviewApp').PreviewApp,
);
