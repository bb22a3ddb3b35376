import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';

export const FONT_FAMILY = 'SceneMono';
const FONT_PATH = '../../../apps/mobile/assets/fonts/GeistMono-Medium.ttf';

GlobalFonts.registerFromPath(fileURLToPath(new URL(FONT_PATH, import.meta.url)), FONT_FAMILY);
