// Exports the browser preview and serves it on the port given as the first argument.
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';

import { runExpo } from './expoCli.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';

const port = process.argv[2];
const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/web/dist', port);

runExpo('dev/web', ['export', '--platform', 'web', '--output-dir', outputDirectory]);

const serveFile = serveStatic(outputDirectory);
const indexHtml = fs.readFileSync(path.join(outputDirectory, 'index.html'));

http.createServer((request, response) =>
    // Every path that is not a file is a deep link into the app.
    serveFile(request, response, () =>
        response.writeHead(200, { 'Content-Type': 'text/html' }).end(indexHtml),
    ),
).listen(Number(port), '127.0.0.1');
