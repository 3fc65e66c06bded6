/* Phones have overlay scrollbars, which take no width from the layout. */
div {
    scrollbar-width: none;
}

.shell {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 48px;
    padding: 0 24px;
    background: #22252a;
    color: #f4f6f8;
    font:
        14px/1.4 system-ui,
        sans-serif;
}

.phone {
    position: relative;
    padding: 10px;
    border-radius: 56px;
    background: #000;
    box-shadow: 0 0 0 2px #4a4f57;
}

.phone iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    border-radius: 46px;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
    content: '';
    position: absolute;
    left: calc(50% - 60px);
    width: 120px;
    border-radius: 16px;
    pointer-events: none;
}

.phone::before {
    top: 20px;
    height: 30px;
    background: #000;
}

.phone::after {
    bottom: 18px;
    height: 5px;
    background: #888;
}

.controls {
    width: 560px;
    color-scheme: dark;
    max-height: 96vh;
    overflow-y: auto;
}

.controls h1 {
    margin: 0;
    font-size: 20px;
}

.controls h2 {
    margin: 16px 0 6px;
    color: #b0b6bf;
    font-size: 12px;
    text-transform: uppercase;
}

.controls button {
    margin: 0 6px 6px 0;
    padding: 6px 12px;
    border: 1px solid #4a4f57;
    border-radius: 8px;
    background: #31353c;
    color: inherit;
    font: inherit;
    cursor: pointer;
}

.controls button:hover {
    border-color: #ffb74d;
}

.controls output {
    position: sticky;
    bottom: 0;
    display: block;
    min-height: 40px;
    padding-top: 8px;
    background: #22252a;
    color: #ffb74d;
}
