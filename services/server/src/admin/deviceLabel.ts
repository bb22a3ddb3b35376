import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { formatPairingCode } from '@tiltwatch/contracts';
import { generatePairingCode, updateDevice } from '../devices/deviceQueries';
import type { AdminContext, CommandResult } from './adminContext';
import { AdminError } from './adminError';
import { requireDevice, SHORT_ID_LENGTH } from './arguments';
import { renderLabel } from './label';

export async function writeDeviceLabel(
  context: AdminContext,
  reference: string,
  options: { output?: string; renew?: boolean },
): Promise<CommandResult> {
  const { id, name, description, ...device } = await requireDevice(context, reference);
  const pairingCode = options.renew ? generatePairingCode() : device.pairingCode;
  const file = path.resolve(options.output ?? `label-${id.slice(0, SHORT_ID_LENGTH)}.svg`);
  if (path.extname(file).toLowerCase() !== '.svg')
    throw new AdminError('invalid_input', '--output must end in .svg');

  // The file comes first, so that a failed write does not void the label on the camera.
  const label = await renderLabel({ name, pairingCode, model: description.model });
  await writeFile(file, label, { mode: 0o600 }).catch((error: Error) => {
    throw new AdminError('failed', `Cannot write the label: ${error.message}`);
  });
  if (options.renew) await updateDevice(context.database, id, { pairingCode });

  const text = `Wrote ${file} with the code ${formatPairingCode(pairingCode)}.`;
  return {
    json: { id, pairingCode, file },
    text: options.renew ? `${text} The old code is void.` : text,
  };
}
