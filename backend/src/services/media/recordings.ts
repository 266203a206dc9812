import { open, stat, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import {
  ADTS,
  Conversion,
  FilePathSource,
  Input,
  MATROSKA,
  MP3,
  MP4,
  Mp4OutputFormat,
  OGG,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { ApiError } from '../../errors.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import { createUnsupportedMediaError, runDecoder } from './errors.js';
import type { ProcessedMedia, ProcessingRequest } from './files.js';
import { readRecordingTime } from './recordingTime.js';

interface RemuxRequest extends ProcessingRequest {
  kind: 'video' | 'audio';
  /** The accepted codecs of the main track. */
  codecs: string[];
}

/** H.264 and HEVC, which both iOS and Android play. */
export const VIDEO_CODECS = ['avc', 'hevc'];

// Playlists are left out: they would make the reader open other files.
const INPUT_FORMATS = [MP4, QTFF, WEBM, MATROSKA, OGG, MP3, ADTS];
const TRUNCATION_TOLERANCE_SEC = 0.5;

function openInput(path: string): Input {
  return new Input({ formats: INPUT_FORMATS, source: new FilePathSource(path) });
}

function createCodecError(track: InputTrack, codec: string | null): ApiError {
  return new ApiError(415, 'UNSUPPORTED_CODEC', `The ${track.type} codec "${codec ?? 'unknown'}" is not supported.`);
}

async function requireMainTrack(input: Input, { kind, codecs, mimeType }: RemuxRequest): Promise<InputTrack> {
  const isReadable = await input.canRead();
  const track = isReadable && (await (kind === 'video' ? input.getPrimaryVideoTrack() : input.getPrimaryAudioTrack()));
  if (!track) throw createUnsupportedMediaError(kind, mimeType);
  const codec = await track.getCodec();
  if (!codec || !codecs.includes(codec)) throw createCodecError(track, codec);
  return track;
}

/** mediabunny's `FilePathTarget` ignores a short write, which a nearly full disk returns before ENOSPC. */
function createFileTarget(file: FileHandle): StreamTarget {
  async function write({ data, position }: StreamTargetChunk): Promise<void> {
    for (let offset = 0; offset < data.length;) {
      offset += (await file.write(data, offset, data.length - offset, position + offset)).bytesWritten;
    }
  }
  return new StreamTarget(new WritableStream({ write }), { chunked: true });
}

/** Copies the video and audio tracks of `input`. Its tags and timed metadata tracks contain the location. */
async function copyTracks(
  input: Input,
  kind: RemuxRequest['kind'],
  outputFile: FileHandle,
  date?: Date,
): Promise<void> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: createFileTarget(outputFile),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    video: { discard: kind === 'audio' },
    copy: { mode: 'forced' },
    tags: { date },
    showWarnings: false,
  });
  const lostTrack = conversion.discardedTracks.find(({ reason }) => reason !== 'discarded_by_user')?.track;
  if (lostTrack) {
    await output.cancel();
    throw createCodecError(lostTrack, await lostTrack.getCodec());
  }
  await conversion.execute();
}

async function measureDuration(path: string): Promise<number> {
  const input = openInput(path);
  return input.computeDuration().finally(() => input.dispose());
}

async function remuxInput(input: Input, request: RemuxRequest): Promise<ProcessedMedia> {
  const track = await requireMainTrack(input, request);
  const outputPath = join(request.outputDirectory, 'full');
  const recordingTime = await readRecordingTime(input, request.sourcePath);
  const outputFile = await open(outputPath, 'w');
  await copyTracks(input, request.kind, outputFile, recordingTime).finally(() => outputFile.close());

  const durationSec = await measureDuration(outputPath);
  const declaredEndSec = (await track.getDurationFromMetadata()) ?? 0;
  const declaredSec = declaredEndSec - Math.max(0, await track.getFirstTimestamp());
  if (durationSec <= 0 || durationSec < declaredSec - TRUNCATION_TOLERANCE_SEC) {
    throw new Error(`Only ${durationSec} of ${declaredSec} seconds are present.`);
  }
  return {
    mimeType: `${request.kind}/mp4`,
    bytes: (await stat(outputPath)).size,
    durationSec,
    takenAt: recordingTime?.toJSON() ?? null,
    ...(track.isVideoTrack() && { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() }),
  };
}

/** Rewrites a video or a voice note as MP4, packet by packet, without decoding it. */
export async function remuxRecording(request: RemuxRequest): Promise<ProcessedMedia> {
  const input = openInput(request.sourcePath);
  return runDecoder(() => remuxInput(input, request)).finally(() => input.dispose());
}

export const remuxRecordingTask = defineWorkerTask(import.meta.url, remuxRecording);
