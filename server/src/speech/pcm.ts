export const MIN_SAMPLE_RATE = 8000;
export const MAX_SAMPLE_RATE = 48_000;
/** The rate that the acoustic model and the `Transcriber` take. */
export const ANALYSIS_SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const FULL_SCALE_AMPLITUDE = 32_768;

/** Decodes little-endian 16-bit PCM. `bytes` may start at an odd offset of its buffer. */
export function decodePcm(bytes: Uint8Array): Int16Array {
  if (bytes.length % BYTES_PER_SAMPLE !== 0) {
    throw new RangeError(`bytes.length must be even, received ${bytes.length}`);
  }
  return new Int16Array(new Uint8Array(bytes).buffer);
}

export function encodePcm(samples: Int16Array): Buffer {
  return Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function concatenateSamples(chunks: readonly Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Scales `samples` to the range from -1 to 1. */
export function convertToFloatSamples(samples: Int16Array): Float32Array {
  return new Float32Array(samples).map((sample) => sample / FULL_SCALE_AMPLITUDE);
}

/** Resamples with a triangular kernel, which is widened into a low-pass filter for downsampling. */
export function resampleAudio(
  samples: Int16Array,
  inputRate: number,
  outputRate: number,
): Int16Array {
  if (inputRate === outputRate) {
    return samples;
  }

  const step = inputRate / outputRate;
  const radius = Math.max(1, step);
  return new Int16Array(Math.floor(samples.length / step)).map((_, outputIndex) => {
    const center = outputIndex * step;
    const firstIndex = Math.max(0, Math.ceil(center - radius));
    const lastIndex = Math.min(samples.length - 1, Math.floor(center + radius));
    let weightedSum = 0;
    let totalWeight = 0;
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      const weight = 1 - Math.abs(index - center) / radius;
      weightedSum += weight * (samples[index] ?? 0);
      totalWeight += weight;
    }
    return Math.round(weightedSum / totalWeight);
  });
}
