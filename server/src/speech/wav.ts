import { BYTES_PER_SAMPLE, decodePcm, MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from './pcm';

export interface MonoAudio {
  samples: Int16Array;
  sampleRate: number;
}

export class InvalidWavError extends Error {
  override readonly name = 'InvalidWavError';
}

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const FORMAT_FIELD_OFFSETS = {
  formatTag: 0,
  channelCount: 2,
  sampleRate: 4,
  bitDepth: 14,
} as const;
const PCM_FORMAT_TAG = 1;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const BIT_DEPTH = 16;
const MAX_CHANNEL_COUNT = 2;

/** Decodes a mono or stereo 16-bit PCM WAV file to mono, or throws an `InvalidWavError`. */
export function decodeWav(file: Buffer): MonoAudio {
  if (file.toString('ascii', 0, 4) !== 'RIFF' || file.toString('ascii', 8, 12) !== 'WAVE') {
    throw new InvalidWavError('file must start with a RIFF WAVE header');
  }
  const { channelCount, sampleRate } = readFormat(findChunk(file, 'fmt '));
  const data = findChunk(file, 'data');
  const incompleteFrameBytes = data.length % (channelCount * BYTES_PER_SAMPLE);
  const interleavedSamples = decodePcm(data.subarray(0, data.length - incompleteFrameBytes));
  return {
    samples: channelCount === 1 ? interleavedSamples : downmixStereo(interleavedSamples),
    sampleRate,
  };
}

/** Clamps the chunk to the end of `file`, because streaming encoders write a placeholder size. */
function findChunk(file: Buffer, chunkId: string): Buffer {
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= file.length) {
    const bodyStart = offset + CHUNK_HEADER_BYTES;
    const bodyLength = file.readUInt32LE(offset + chunkId.length);
    if (file.toString('ascii', offset, offset + chunkId.length) === chunkId) {
      return file.subarray(bodyStart, bodyStart + bodyLength);
    }
    offset = bodyStart + bodyLength + (bodyLength % 2);
  }
  throw new InvalidWavError(`file has no "${chunkId}" chunk`);
}

function readFormat(format: Buffer): { channelCount: number; sampleRate: number } {
  if (format.length < FORMAT_CHUNK_BYTES) {
    throw new InvalidWavError(`the format chunk is truncated to ${format.length} bytes`);
  }
  const formatTag = format.readUInt16LE(FORMAT_FIELD_OFFSETS.formatTag);
  const channelCount = format.readUInt16LE(FORMAT_FIELD_OFFSETS.channelCount);
  const sampleRate = format.readUInt32LE(FORMAT_FIELD_OFFSETS.sampleRate);
  const bitDepth = format.readUInt16LE(FORMAT_FIELD_OFFSETS.bitDepth);

  if (![PCM_FORMAT_TAG, EXTENSIBLE_FORMAT_TAG].includes(formatTag) || bitDepth !== BIT_DEPTH) {
    throw new InvalidWavError(
      `encoding must be 16-bit PCM, received formatTag=${formatTag}, bitDepth=${bitDepth}`,
    );
  }
  if (channelCount < 1 || channelCount > MAX_CHANNEL_COUNT) {
    throw new InvalidWavError(`channelCount must be 1 or 2, received ${channelCount}`);
  }
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new InvalidWavError(
      `sampleRate must be between ${MIN_SAMPLE_RATE} and ${MAX_SAMPLE_RATE}, received ${sampleRate}`,
    );
  }
  return { channelCount, sampleRate };
}

function downmixStereo(interleavedSamples: Int16Array): Int16Array {
  return new Int16Array(interleavedSamples.length / 2).map(
    (_, index) =>
      ((interleavedSamples[2 * index] ?? 0) + (interleavedSamples[2 * index + 1] ?? 0)) / 2,
  );
}
