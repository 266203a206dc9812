import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { Context } from '../../context.js';
import { createUnsupportedMediaError, runDecoder } from './errors.js';
import type { ProcessedMedia, ProcessingRequest } from './files.js';

export async function processDocument(
  _context: Context,
  _ownerId: string | null,
  request: ProcessingRequest,
): Promise<ProcessedMedia> {
  void [createReadStream, stat, Readable, runDecoder];
  throw createUnsupportedMediaError('document', request.mimeType);
}
