import { encodeWav } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { decodeWav, InvalidWavError } from './wav';

const audio = { samples: Int16Array.of(100, 300, -32768, 32766), sampleRate: 22_050 };
const FILE_OFFSETS = { formatTag: 20, channelCount: 22, bitDepth: 34, dataChunk: 36, dataSize: 40 };

function encodeFile(sampleRate = audio.sampleRate) {
  return Buffer.from(encodeWav([audio.samples], sampleRate));
}

function encodeWithField(offset: number, value: number) {
  const file = encodeFile();
  file.writeUInt16LE(value, offset);
  return file;
}

describe('decodeWav', () => {
  it('reads what encodeWav wrote', () => {
    expect(decodeWav(encodeFile())).toEqual(audio);
  });

  it('mixes stereo down to mono', () => {
    const file = encodeWithField(FILE_OFFSETS.channelCount, 2);

    expect(decodeWav(file).samples).toEqual(Int16Array.of(200, -1));
  });

  it('skips a padded metadata chunk', () => {
    const file = encodeFile();
    const fileWithMetadata = Buffer.concat([
      file.subarray(0, FILE_OFFSETS.dataChunk),
      Buffer.from('LIST\x03\0\0\0abc\0', 'latin1'),
      file.subarray(FILE_OFFSETS.dataChunk),
    ]);

    expect(decodeWav(fileWithMetadata)).toEqual(audio);
  });

  it('reads to the end of a file whose data size is a placeholder', () => {
    expect(decodeWav(encodeWithField(FILE_OFFSETS.dataSize, 0xffff))).toEqual(audio);
  });

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['a truncated header', encodeFile().subarray(0, 30)],
    ['floating-point samples', encodeWithField(FILE_OFFSETS.formatTag, 3)],
    ['8-bit samples', encodeWithField(FILE_OFFSETS.bitDepth, 8)],
    ['zero channels', encodeWithField(FILE_OFFSETS.channelCount, 0)],
    ['an impossible sample rate', encodeFile(1)],
  ])('rejects %s', (_, file) => {
    expect(() => decodeWav(file)).toThrow(InvalidWavError);
  });
});
