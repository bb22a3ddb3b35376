import { BitWriter } from './bitWriter';

// A Constrained Baseline encoder (ITU-T H.264, section 7.3) without transforms: each macroblock is
// either raw samples (I_PCM) or unchanged from the previous frame (P_Skip).

export const CLIP_WIDTH = 512;
export const CLIP_HEIGHT = 288;
const COLUMN_COUNT = CLIP_WIDTH / 16;
const ROW_COUNT = CLIP_HEIGHT / 16;

export const SEQUENCE_PARAMETER_SET = new BitWriter()
  .writeBits(0x67, 8) // NAL unit header
  .writeBits(0x42c01f, 24) // Constrained Baseline profile, level 3.1
  .writeGolomb(0) // seq_parameter_set_id
  .writeGolomb(1) // log2_max_frame_num_minus4
  .writeGolomb(2) // pic_order_cnt_type: output order is decoding order
  .writeGolomb(1) // max_num_ref_frames
  .writeBits(0, 1) // gaps_in_frame_num_value_allowed_flag
  .writeGolomb(COLUMN_COUNT - 1)
  .writeGolomb(ROW_COUNT - 1)
  .writeBits(0b1100, 4) // frame_mbs_only, direct_8x8_inference, no cropping, no VUI
  .finishNalUnit();

export const PICTURE_PARAMETER_SET = new BitWriter()
  .writeBits(0x68, 8) // NAL unit header
  .writeGolomb(0) // pic_parameter_set_id
  .writeGolomb(0) // seq_parameter_set_id
  .writeBits(0, 2) // CAVLC, no field order
  .writeBits(0b111, 3) // one slice group, one reference in each list
  .writeBits(0, 3) // no weighted prediction
  .writeBits(0b111, 3) // three zero quantiser offsets
  .writeBits(0b100, 3) // deblocking control, no constrained intra, no redundant pictures
  .finishNalUnit();

/** Converts to limited-range BT.601 4:2:0, in which no sample is zero. */
function convertMacroblock(rgba: Buffer, left: number, top: number): Buffer {
  const samples = Buffer.allocUnsafe(384);
  for (let y = 0; y < 16; y++) {
    for (let x = 0; x < 16; x++) {
      const offset = ((top + y) * CLIP_WIDTH + left + x) * 4;
      const red = rgba[offset] ?? 0;
      const green = rgba[offset + 1] ?? 0;
      const blue = rgba[offset + 2] ?? 0;
      samples[y * 16 + x] = 16 + ((66 * red + 129 * green + 25 * blue + 128) >> 8);
      if (x % 2 === 1 || y % 2 === 1) continue;
      const chromaIndex = y * 4 + x / 2;
      samples[256 + chromaIndex] = 128 + ((112 * blue - 38 * red - 74 * green + 128) >> 8);
      samples[320 + chromaIndex] = 128 + ((112 * red - 94 * green - 18 * blue + 128) >> 8);
    }
  }
  return samples;
}

export function convertToMacroblocks(rgba: Buffer): Buffer[] {
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) =>
    convertMacroblock(rgba, (index % COLUMN_COUNT) * 16, Math.floor(index / COLUMN_COUNT) * 16),
  );
}

function writeSliceHeader(writer: BitWriter, frameNumber: number): void {
  const isKeyframe = frameNumber === 0;
  writer
    .writeBits(isKeyframe ? 0x65 : 0x41, 8) // NAL unit header: IDR or non-IDR slice
    .writeGolomb(0) // first_mb_in_slice
    .writeGolomb(isKeyframe ? 7 : 5) // slice_type: I or P
    .writeGolomb(0) // pic_parameter_set_id
    .writeBits(frameNumber, 5);
  if (isKeyframe) {
    writer.writeGolomb(0); // idr_pic_id
  } else {
    writer.writeBits(0, 2); // default reference count and order
  }
  writer
    .writeBits(0, isKeyframe ? 2 : 1) // default dec_ref_pic_marking
    .writeGolomb(0) // slice_qp_delta
    .writeGolomb(1); // disable_deblocking_filter_idc
}

/** Encodes one frame. `frameNumber`, below 32, counts from the last keyframe, which is 0. */
export function encodeSlice(
  frameNumber: number,
  macroblocks: Buffer[],
  previousMacroblocks: Buffer[],
): Buffer {
  const isKeyframe = frameNumber === 0;
  const writer = new BitWriter();
  writeSliceHeader(writer, frameNumber);
  let skipCount = 0;
  for (const [index, samples] of macroblocks.entries()) {
    if (!isKeyframe && previousMacroblocks[index]?.equals(samples)) {
      skipCount++;
      continue;
    }
    if (!isKeyframe) writer.writeGolomb(skipCount);
    writer.writeGolomb(isKeyframe ? 25 : 30); // mb_type: I_PCM
    writer.writeAlignedBytes(samples);
    skipCount = 0;
  }
  if (skipCount > 0) writer.writeGolomb(skipCount);
  return writer.finishNalUnit();
}
