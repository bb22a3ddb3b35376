import { describe, expect, it } from 'vitest';
import { renderSceneClip } from '..';

const clip = await renderSceneClip({ scene: 'garden', startMs: 0, durationSec: 1 });

function parseTopLevelBoxes(file: Buffer) {
  const boxes = new Map<string, Buffer>();
  for (let offset = 0; offset < file.length; offset += file.readUInt32BE(offset)) {
    const box = file.subarray(offset, offset + file.readUInt32BE(offset));
    boxes.set(box.toString('ascii', 4, 8), box.subarray(8));
  }
  return boxes;
}

function parseNalUnits(file: Buffer) {
  const data = parseTopLevelBoxes(file).get('mdat')!;
  const nalUnits = [];
  for (let offset = 0; offset < data.length; offset += 4 + data.readUInt32BE(offset)) {
    nalUnits.push(data.subarray(offset + 4, offset + 4 + data.readUInt32BE(offset)));
  }
  return nalUnits;
}

describe('scene clip', () => {
  it('has its metadata before its media data', () => {
    expect([...parseTopLevelBoxes(clip).keys()]).toEqual(['ftyp', 'moov', 'mdat']);
  });

  it('encodes one second as an IDR slice and four non-IDR slices', () => {
    expect(parseNalUnits(clip).map((nalUnit) => nalUnit[0]! & 0x1f)).toEqual([5, 1, 1, 1, 1]);
  });

  it('needs no emulation prevention bytes', () => {
    expect(parseNalUnits(clip).some((nalUnit) => nalUnit.includes(Buffer.alloc(2)))).toBe(false);
  });
});
