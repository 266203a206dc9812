import type { FastifyError } from 'fastify';

/**
 * What the log keeps of an error: its type, code and stack frames. Messages and properties are left
 * out, because libraries put URLs, addresses and input into them. SQLite's messages hold only schema names.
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
