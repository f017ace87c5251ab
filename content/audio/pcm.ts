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
  const wav = new WaveFile();
  // wavefile packs integers over ten times as fast as floats.
  const integers = new Int16Array(pcm.samples.map(sample => sample * 0x7fff));
  wav.fromScratch(1, pcm.sampleRate, '16', integers);
  if (format.sampleRate !== pcm.sampleRate)
    wav.toSampleRate(format.sampleRate, { method: 'linear', LPFOrder: 4 });
  if (format.bitDepth !== 16) wav.toBitDepth(String(format.bitDepth));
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
