import { CLIP_HEIGHT, CLIP_WIDTH, PICTURE_PARAMETER_SET, SEQUENCE_PARAMETER_SET } from './h264';

// Box layouts follow ISO/IEC 14496-12 and 14496-15. The timescale is the frame rate, so each
// sample lasts one tick.

interface VideoTrack {
  /** One NAL unit per frame. */
  slices: Buffer[];
  frameRate: number;
  keyframeInterval: number;
}

const FIXED_POINT_ONE = 0x10000;
const IDENTITY_MATRIX = packUint32(FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000);
const FULL_VOLUME = 0x100;
const UNDETERMINED_LANGUAGE = 0x55c4;
const TRACK_ID = 1;
const TRACK_ENABLED_IN_MOVIE = 0b11;

function packUint32(...values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32BE(value, index * 4));
  return buffer;
}

function packUint16(...values: number[]): Buffer {
  return Buffer.from(values.flatMap((value) => [value >> 8, value & 0xff]));
}

function createBox(type: string, ...contents: Buffer[]): Buffer {
  const size = contents.reduce((sum, content) => sum + content.length, 8);
  return Buffer.concat([packUint32(size), Buffer.from(type), ...contents]);
}

function createSampleEntry(): Buffer {
  const decoderConfiguration = createBox(
    'avcC',
    Buffer.from([1]), // version
    SEQUENCE_PARAMETER_SET.subarray(1, 4), // profile and level
    Buffer.from([0xff, 0xe1]), // 4-byte NAL unit lengths, one SPS
    packUint16(SEQUENCE_PARAMETER_SET.length),
    SEQUENCE_PARAMETER_SET,
    Buffer.from([1]), // one PPS
    packUint16(PICTURE_PARAMETER_SET.length),
    PICTURE_PARAMETER_SET,
  );
  return createBox(
    'avc1',
    packUint32(0, 1, 0, 0, 0, 0), // data_reference_index between reserved fields
    packUint16(CLIP_WIDTH, CLIP_HEIGHT),
    packUint32(72 * FIXED_POINT_ONE, 72 * FIXED_POINT_ONE, 0), // resolution in dpi
    packUint16(1), // frames per sample
    Buffer.alloc(32), // compressor name
    packUint16(24, 0xffff), // bit depth, no colour table
    decoderConfiguration,
  );
}

function createSampleTable({ slices, keyframeInterval }: VideoTrack, dataOffset: number): Buffer {
  const keyframeIndexes = [...slices.keys()].filter((index) => index % keyframeInterval === 0);
  const syncSampleNumbers = keyframeIndexes.map((index) => index + 1);
  const sampleSizes = slices.map((slice) => 4 + slice.length);
  return createBox(
    'stbl',
    createBox('stsd', packUint32(0, 1), createSampleEntry()),
    createBox('stts', packUint32(0, 1, slices.length, 1)),
    createBox('stss', packUint32(0, syncSampleNumbers.length, ...syncSampleNumbers)),
    createBox('stsc', packUint32(0, 1, 1, slices.length, 1)), // all samples in one chunk
    createBox('stsz', packUint32(0, 0, slices.length, ...sampleSizes)),
    createBox('stco', packUint32(0, 1, dataOffset)),
  );
}

function createMovieBox(track: VideoTrack, dataOffset: number): Buffer {
  const duration = track.slices.length;
  const timing = packUint32(0, 0, 0, track.frameRate, duration);
  const movieHeader = createBox(
    'mvhd',
    timing,
    packUint32(FIXED_POINT_ONE, FULL_VOLUME << 16, 0, 0),
    IDENTITY_MATRIX,
    Buffer.alloc(24),
    packUint32(TRACK_ID + 1),
  );
  const trackHeader = createBox(
    'tkhd',
    packUint32(TRACK_ENABLED_IN_MOVIE, 0, 0, TRACK_ID, 0, duration, 0, 0, 0, 0),
    IDENTITY_MATRIX,
    packUint32(CLIP_WIDTH * FIXED_POINT_ONE, CLIP_HEIGHT * FIXED_POINT_ONE),
  );
  const mediaInformation = createBox(
    'minf',
    createBox('vmhd', packUint32(1, 0, 0)),
    createBox('dinf', createBox('dref', packUint32(0, 1), createBox('url ', packUint32(1)))),
    createSampleTable(track, dataOffset),
  );
  const media = createBox(
    'mdia',
    createBox('mdhd', timing, packUint16(UNDETERMINED_LANGUAGE, 0)),
    createBox('hdlr', packUint32(0, 0), Buffer.from('vide'), Buffer.alloc(13)),
    mediaInformation,
  );
  return createBox('moov', movieHeader, createBox('trak', trackHeader, media));
}

/** Writes `moov` before `mdat`, so that playback can start before the download ends. */
export function createMp4(track: VideoTrack): Buffer {
  const fileType = createBox('ftyp', Buffer.from('isom'), packUint32(0), Buffer.from('isomavc1'));
  const dataOffset = fileType.length + createMovieBox(track, 0).length + 8;
  const samples = track.slices.flatMap((slice) => [packUint32(slice.length), slice]);
  return Buffer.concat([
    fileType,
    createMovieBox(track, dataOffset),
    createBox('mdat', ...samples),
  ]);
}
