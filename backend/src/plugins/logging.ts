import type { FastifyError } from 'fastify';

/**
 * Serializes only the type, code and stack frames of `error`. Messages and properties are omitted, because libraries
 * put URLs, addresses and input into them. SQLite's messages contain only schema names.
 */
export function serializeError(error: FastifyError): { type: string; code?: string; message: string; stack: string } {
  const frames =
    error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line)) ?? [];
  return {
    type: error.name,
    code: error.code,
    message: error.name === 'SqliteError' ? error.message : '',
    stack: frames.join('\n'),
  };
}
