import { writeFile } from 'node:fs/promises';
import { renderApiReference } from './apiReference';

await writeFile(new URL('../../docs/api.md', import.meta.url), await renderApiReference());
