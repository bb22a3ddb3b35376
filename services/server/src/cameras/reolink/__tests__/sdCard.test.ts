import { buffer as readBuffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { connectToFixedReplies, connectToHub } from './fixtures';

const DAY_START = new Date('2026-10-25T00:00Z');
const DAY_END = new Date('2026-10-26T00:00Z');

function createClip(startAt: string, durationSec = 1) {
  return { startMs: Date.parse(startAt), durationSec };
}

describe('listClips on a hub in Berlin', () => {
  it('returns only the clips in a range that spans two local days', async () => {
    const starts = ['24T23:59', '25T23:59', '25T00:00', '26T00:00'];
    const { driver } = await connectToHub({
      clips: starts.map((start) => createClip(`2026-10-${start}Z`)),
    });

    expect(await driver.sdCard!.listClips(DAY_START, DAY_END)).toMatchObject([
      { startAt: DAY_START },
      { startAt: new Date('2026-10-25T23:59Z') },
    ]);
  });

  it('distinguishes the two clips at 02:30 when DST ends', async () => {
    const { driver } = await connectToHub({
      clips: [createClip('2026-10-25T01:30Z'), createClip('2026-10-25T00:30Z')],
    });

    expect(await driver.sdCard!.listClips(DAY_START, DAY_END)).toMatchObject([
      { startAt: new Date('2026-10-25T00:30Z'), durationSec: 1 },
      { startAt: new Date('2026-10-25T01:30Z'), durationSec: 1 },
    ]);
  });

  it('measures a clip that spans the end of DST', async () => {
    const { driver } = await connectToHub({ clips: [createClip('2026-10-25T00:59:50Z', 20)] });

    expect(await driver.sdCard!.listClips(DAY_START, DAY_END)).toMatchObject([{ durationSec: 20 }]);
  });

  it('rejects a range of more than 31 days', async () => {
    const { driver } = await connectToHub();

    await expect(driver.sdCard!.listClips(new Date(0), DAY_END)).rejects.toThrow('31 days');
  });
});

describe('downloadClip', () => {
  const { signal } = new AbortController();

  it('streams an MP4', async () => {
    const { driver } = await connectToHub({ clips: [createClip('2026-10-25T12:00Z')] });
    const [clip] = await driver.sdCard!.listClips(DAY_START, DAY_END);

    const file = await readBuffer(await driver.sdCard!.downloadClip(clip!.fileName, signal));

    expect(file.toString('latin1', 4, 8)).toBe('ftyp');
  });

  it('fails as refused for a missing file', async () => {
    const { driver } = await connectToHub();

    await expect(driver.sdCard!.downloadClip('missing.mp4', signal)).rejects.toMatchObject({
      kind: 'refused',
    });
  });
});

describe('formatCard', () => {
  it.each([
    { formatFails: false, expectedStatus: 'ok' },
    { formatFails: true, expectedStatus: 'error' },
  ])('reports formatting, then $expectedStatus', async ({ formatFails, expectedStatus }) => {
    const { clock, driver } = await connectToHub({ formatFails, formatDurationMs: 5000 });

    await driver.sdCard!.formatCard();
    expect(await driver.getStatus()).toMatchObject({ sdStatus: 'formatting' });

    await clock.advance(5000);
    expect(await driver.getStatus()).toMatchObject({ sdStatus: expectedStatus });
  });

  it('reports an error when the card is still unmounted after 3 minutes', async () => {
    const { clock, driver } = await connectToHub({ formatDurationMs: 600_000 });

    await driver.sdCard!.formatCard();
    await clock.advance(180_000);

    expect(await driver.getStatus()).toMatchObject({ sdStatus: 'error' });
  });

  it('erases the clips', async () => {
    const clips = [createClip('2026-10-25T12:00Z')];
    const { clock, driver } = await connectToHub({ clips, formatDurationMs: 5000 });

    await driver.sdCard!.formatCard();
    await clock.advance(5000);

    expect(await driver.sdCard!.listClips(DAY_START, DAY_END)).toEqual([]);
  });

  it('refuses a card that another camera shares', async () => {
    const { camera, driver } = await connectToHub({ hasSecondChannel: true });

    await expect(driver.sdCard!.formatCard()).rejects.toThrow("other cameras' recordings");

    expect(camera.getState().sdStatus).toBe('ok');
  });

  it("refuses a recorder's hard disk", async () => {
    const { driver } = await connectToFixedReplies({
      GetHddInfo: { HddInfo: [{ number: 1, storageType: 1, format: 1, mount: 1 }] },
    });

    await expect(driver.sdCard!.formatCard()).rejects.toThrow('no SD card');
  });
});
