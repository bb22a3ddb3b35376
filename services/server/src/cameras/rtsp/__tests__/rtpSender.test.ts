import { expect, test } from 'vitest';
import { createManualClock } from '../../../../../../test/support/manualClock';
import { createRtpSender } from '../rtpSender';

function createTestSender() {
  const clock = createManualClock();
  const packets: Buffer[] = [];
  const sender = createRtpSender({
    track: { codec: 'PCMA', payloadType: 8, trackUri: '', sessionUri: '' },
    clock,
    signal: new AbortController().signal,
    sendPacket: (packet) => packets.push(packet),
  });
  return { sender, clock, packets };
}

test('sends one packet at once, then one every 20 ms', async () => {
  const { sender, clock, packets } = createTestSender();
  sender.writeSamples(new Int16Array(8000));
  await clock.advance(59);

  expect(packets).toHaveLength(3);
});

test('increments the sequence number and timestamp', async () => {
  const { sender, clock, packets } = createTestSender();
  sender.writeSamples(new Int16Array(320));
  await clock.advance(20);

  expect(packets.map((packet) => packet.toString('hex', 0, 8))).toEqual([
    '8088000000000000',
    '80080001000000a0',
  ]);
});

test('queues at most 3 s of audio', async () => {
  const { sender, clock, packets } = createTestSender();
  sender.writeSamples(new Int16Array(80_000));
  await clock.advance(10_000);

  expect(packets).toHaveLength(150);
});
