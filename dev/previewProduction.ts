// Serves the app in a browser, in front of a server that `npm start` is running on this machine.
import { fileURLToPath } from 'node:url';
import express from 'express';
import { buildPreview } from './previewServer/buildPreview';
import { startPreviewServer } from './previewServer/previewServer';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('preview/dist', import.meta.url));
const serverUrl = `http://127.0.0.1:${process.env.PORT || 4400}`;

await buildPreview(OUTPUT_DIRECTORY);
const preview = await startPreviewServer(serverUrl, Number(process.env.PREVIEW_PORT || 4402));
preview.app.use(express.static(OUTPUT_DIRECTORY, { index: 'app.html' }));

console.log(`Open ${preview.url} and type that address as the server. It leads to ${serverUrl}.`);
