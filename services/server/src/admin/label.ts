import { buildPairingUri, formatPairingCode } from '@tiltwatch/contracts';
import QRCode from 'qrcode';

const TEXT_WIDTH = 216;
/** The width of an average character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62;

interface LabelContent {
  name: string;
  model: string;
  pairingCode: string;
}

function renderTextLine(
  text: string,
  baselineY: number,
  maxFontSize: number,
  attributes: string,
): string {
  const fontSize = Math.min(maxFontSize, TEXT_WIDTH / (text.length * CHARACTER_WIDTH));
  const escapedText = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<text x="120" y="${baselineY}" font-size="${fontSize.toFixed(1)}" ${attributes}>${escapedText}</text>`;
}

/** Returns an SVG that prints at 60 x 80 mm. */
export async function renderLabel({ name, model, pairingCode }: LabelContent): Promise<string> {
  const qrCode = await QRCode.toString(buildPairingUri(pairingCode), {
    type: 'svg',
    width: 200,
    errorCorrectionLevel: 'Q',
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="60mm" height="80mm" viewBox="0 0 240 320" font-family="sans-serif" text-anchor="middle">
<rect x="1" y="1" width="238" height="318" rx="12" fill="#fff" stroke="#000"/>
<g transform="translate(20 34)">${qrCode.trim()}</g>
${renderTextLine('Tiltwatch', 30, 18, 'font-weight="bold"')}
${renderTextLine(formatPairingCode(pairingCode), 250, 17, 'font-family="monospace" font-weight="bold"')}
${renderTextLine(name, 280, 14, 'font-weight="bold"')}
${renderTextLine(model, 300, 12, 'fill="#444"')}
</svg>
`;
}

export function renderTerminalQrCode(pairingCode: string): Promise<string> {
  return QRCode.toString(buildPairingUri(pairingCode), { type: 'terminal', small: true });
}
