const HEADER_BYTES = 44;
/** The RIFF chunk's size leaves out its own id and size fields. */
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const BITS_PER_BYTE = 8;

/** Returns a WAV file of consecutive `chunks` of mono 16-bit PCM. */
export function encodeWav(
  chunks: readonly Int16Array[],
  sampleRate: number,
): Uint8Array<ArrayBuffer> {
  const dataBytes = chunks.reduce((total, chunk) => total + chunk.byteLength, 0);
  const file = new Uint8Array(HEADER_BYTES + dataBytes);
  const parts = [
    encodeAscii('RIFF'),
    Uint32Array.of(file.length - CHUNK_HEADER_BYTES),
    encodeAscii('WAVEfmt '),
    Uint32Array.of(FORMAT_CHUNK_BYTES),
    Uint16Array.of(PCM_FORMAT_TAG, CHANNEL_COUNT),
    Uint32Array.of(sampleRate, sampleRate * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * BITS_PER_BYTE),
    encodeAscii('data'),
    Uint32Array.of(dataBytes),
    ...chunks,
  ];

  // Typed arrays are little-endian, like WAV, on every supported processor.
  let offset = 0;
  for (const part of parts) {
    file.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += part.byteLength;
  }
  return file;
}

function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}
