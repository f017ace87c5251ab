import { WaveFile } from 'wavefile';
import { encodeNotificationSound } from './pcm';

function createTone(frequencyHz, sampleRate, durationSeconds = 0.1) {
  const samples = new Float32Array(sampleRate * durationSeconds).map(
    (_, index) =>
      0.8 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
  return { samples, sampleRate };
}

test.each([
  [44_100, 22_050, 16],
  [44_100, 16_000, 16],
  [8000, 16_000, 16],
  [22_000, 11_000, 8],
])(
  'a tone survives conversion from %i Hz to %i Hz at %i bits',
  (inputRate, sampleRate, bitDepth) => {
    const wav = new WaveFile(
      encodeNotificationSound(createTone(300, inputRate), {
        sampleRate,
        bitDepth,
      }),
    );
    expect(wav.fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      sampleRate,
      bitsPerSample: bitDepth,
    });
    wav.toBitDepth('32f');
    const expected = createTone(300, sampleRate).samples;
    const errors = wav
      .getSamples()
      .map((sample, index) => Math.abs(sample - expected[index]));
    expect(errors).toHaveLength(expected.length);
    expect(Math.max(...errors)).toBeLessThan(0.03);
  },
);

test('a sound of 30 s is refused', () => {
  expect(() => encodeNotificationSound(createTone(300, 1000, 30))).toThrow(
    'pcm must last under 30 s, received 30 s',
  );
});
