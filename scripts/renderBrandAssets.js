// Renders the app icon, adaptive icon, notification icon and splash image into app/assets.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const OUTPUT_DIRECTORY = path.resolve('app/assets');
const INK_COLOR = '#1F1400';
const WHITE = '#FFFFFF';

/** A map pin with a graduation cap cut out of it, centered in a 100 by 100 view box. */
function drawLogo(color, scale) {
    return `
        <mask id="cap">
            <rect width="100" height="100" fill="#fff" />
            <g stroke-linejoin="round" stroke-linecap="round" stroke="#000" stroke-width="2">
                <path d="M50 23L75 35L50 47L25 35Z" />
                <path d="M37 46L50 52.2L63 46V53C58 60 42 60 37 53Z" />
                <path d="M72 36V48" stroke-width="2.6" />
            </g>
        </mask>
        <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
            <path mask="url(#cap)" fill="${color}"
                d="M50 3A37 37 0 0 1 87 40C87 62 64 85 53.5 95.5Q50 99 46.5 95.5C36 85 13 62 13 40A37 37 0 0 1 50 3Z" />
        </g>`;
}

function drawBackground(cornerRadius) {
    return `
        <linearGradient id="accent" x1="0" y1="1" x2="1" y2="0">
            <stop offset="0" stop-color="#FFB74D" />
            <stop offset="1" stop-color="#FFD23F" />
        </linearGradient>
        <rect width="100" height="100" rx="${cornerRadius}" fill="url(#accent)" />`;
}

// Android crops adaptive icons to the central 61%, and splash images to a circle.
const ASSETS = [
    { name: 'icon', size: 1024, shapes: drawBackground(0) + drawLogo(INK_COLOR, 0.7) },
    { name: 'adaptive-icon', size: 1024, shapes: drawLogo(INK_COLOR, 0.48) },
    { name: 'adaptive-icon-monochrome', size: 1024, shapes: drawLogo(WHITE, 0.48) },
    { name: 'notification-icon', size: 96, shapes: drawLogo(WHITE, 0.92) },
    { name: 'splash-icon', size: 1024, shapes: drawBackground(50) + drawLogo(INK_COLOR, 0.62) },
];

async function renderBrandAssets() {
    const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
    const page = await browser.newPage();
    for (const { name, size, shapes } of ASSETS) {
        await page.setViewportSize({ width: size, height: size });
        await page.setContent(
            `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg></body>`,
        );
        await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
            omitBackground: true,
        });
    }
    await browser.close();
}

renderBrandAssets();
