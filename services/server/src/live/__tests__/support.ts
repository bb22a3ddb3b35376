import type { Stream } from '@tiltwatch/contracts';
import type { TestUser } from '../../../../../test/support/testServer';

export async function openStream(user: TestUser, devicePath: string) {
  const { sources, closeUrl }: Stream = (await user.api.post(`${devicePath}/stream`)).body;
  const findUrl = (kind: string) => sources.find((source) => source.kind === kind)?.url ?? '';
  return {
    kinds: sources.map(({ kind }) => kind),
    stillsUrl: findUrl('stills'),
    hlsUrl: findUrl('hls'),
    whepUrl: findUrl('webrtc'),
    close: () => user.api.delete(closeUrl),
  };
}
