import { readFileSync } from 'node:fs';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';

/** Two seconds of a generated test pattern in H.264 with AAC, tagged with the location below. */
export const GEOTAGGED_VIDEO = readFileSync(new URL('../fixtures/geotagged-h264.mp4', import.meta.url));
export const VIDEO_LATITUDE = '47.3764';

export function openRecording(bytes) {
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}

async function writeTrack({ format, source, data, decoderConfig, seconds }) {
  const output = new Output({ format, target: new BufferTarget() });
  if (source instanceof EncodedVideoPacketSource) output.addVideoTrack(source);
  else output.addAudioTrack(source);
  await output.start();
  for (let second = 0; second < seconds; second++) {
    await source.add(new EncodedPacket(data, 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** Repeats the fixture's first packet. The server copies packets without decoding them. */
export async function createRecording(kind: 'audio' | 'video', seconds) {
  const input = openRecording(GEOTAGGED_VIDEO);
  const track = await (kind === 'video' ? input.getPrimaryVideoTrack() : input.getPrimaryAudioTrack());
  return writeTrack({
    format: new Mp4OutputFormat(),
    source: kind === 'video' ? new EncodedVideoPacketSource('avc') : new EncodedAudioPacketSource('aac'),
    data: (await new EncodedPacketSink(track).getFirstPacket()).data,
    decoderConfig: await track.getDecoderConfig(),
    seconds,
  });
}

/** VP8 video or Opus audio, as Chrome and Firefox record them. */
export function createWebmRecording(kind: 'audio' | 'video') {
  const track =
    kind === 'video'
      ? {
          source: new EncodedVideoPacketSource('vp8'),
          decoderConfig: { codec: 'vp8', codedWidth: 64, codedHeight: 48 },
        }
      : {
          source: new EncodedAudioPacketSource('opus'),
          decoderConfig: { codec: 'opus', numberOfChannels: 1, sampleRate: 48_000 },
        };
  return writeTrack({ ...track, format: new WebMOutputFormat(), data: new Uint8Array(32), seconds: 2 });
}
