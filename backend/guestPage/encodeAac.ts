import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output, QUALITY_MEDIUM } from 'mediabunny';

const SAMPLE_RATE = 48_000;

registerAacEncoder();

/** Browsers record in formats of their own. AAC in MP4 is the one that every phone plays. */
export async function encodeAac(recording: Blob): Promise<Blob> {
  const bytes = await new Response(recording).arrayBuffer();
  const samples = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes);

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new AudioBufferSource({ codec: 'aac', quality: QUALITY_MEDIUM });
  output.addAudioTrack(source);
  await output.start();
  await source.add(samples);
  await output.finalize();
  return new Blob(target.buffer ? [target.buffer] : [], { type: 'audio/mp4' });
}
