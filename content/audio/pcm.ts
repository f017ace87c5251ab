import { WaveFile } from 'wavefile';

/** Mono audio with samples in -1..1. */
export interface Pcm {
  samples: Float32Array;
  sampleRate: number;
}

export interface WavFormat {
  sampleRate: number;
  bitDepth: 8 | 16;
}

/** iOS plays its default sound in place of a notification sound of this length or more. */
const NOTIFICATION_SOUND_LIMIT_SECONDS = 30;
const PEAK_AMPLITUDE = 0.9;

export function getDurationSeconds({ samples, sampleRate }: Pcm): number {
  return Math.ceil((samples.length / sampleRate) * 10) / 10;
}

export function normalizePeak({ samples, sampleRate }: Pcm): Pcm {
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  const gain = PEAK_AMPLITUDE / peak;
  return { samples: samples.map(sample => sample * gain), sampleRate };
}

/** Uses a triangular filter. wavefile's conversions repack the file at each step, which is slow. */
function resampleAudio(
  { samples, sampleRate }: Pcm,
  outputRate: number,
): Float32Array {
  const step = sampleRate / outputRate;
  const radius = Math.max(1, step);
  return new Float32Array(Math.floor(samples.length / step)).map(
    (_sample, outputIndex) => {
      const center = outputIndex * step;
      let weightedSum = 0;
      let totalWeight = 0;
      for (
        let index = Math.max(0, Math.floor(center - radius) + 1);
        index < center + radius;
        index += 1
      ) {
        const weight = radius - Math.abs(index - center);
        weightedSum += weight * (samples[index] ?? 0);
        totalWeight += weight;
      }
      return weightedSum / totalWeight;
    },
  );
}

/** Encodes linear PCM, which both platforms play. Throws if it is too long for a notification. */
export function encodeNotificationSound(
  pcm: Pcm,
  format: WavFormat = { sampleRate: pcm.sampleRate, bitDepth: 16 },
): Uint8Array {
  const durationSeconds = getDurationSeconds(pcm);
  if (durationSeconds >= NOTIFICATION_SOUND_LIMIT_SECONDS) {
    throw new RangeError(
      `pcm must last under ${NOTIFICATION_SOUND_LIMIT_SECONDS} s, received ${durationSeconds} s`,
    );
  }
  const { sampleRate, bitDepth } = format;
  const samples = resampleAudio(pcm, sampleRate);
  // 8-bit WAV samples are unsigned.
  const integers =
    bitDepth === 8
      ? new Uint8ClampedArray(samples.map(sample => sample * 0x7f + 0x80))
      : new Int16Array(samples.map(sample => sample * 0x7fff));
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, String(bitDepth), integers);
  return wav.toBuffer();
}

/** Decodes a recording and averages its channels. */
export async function decodeRecording(data: Uint8Array): Promise<Pcm> {
  const { default: decode } = await import('audio-decode');
  const { channelData, sampleRate } = await decode(data);
  const samples = new Float32Array(channelData[0]?.length ?? 0);
  for (const channel of channelData) {
    channel.forEach((sample, index) => {
      samples[index] = (samples[index] ?? 0) + sample / channelData.length;
    });
  }
  return { samples, sampleRate };
}
