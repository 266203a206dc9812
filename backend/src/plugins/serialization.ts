import type { FastifyInstance } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Checks each response against its schema and drops undeclared fields. The type provider's own
 * serializer encodes, which zod cannot compile; this one parses.
 */
export function registerSerialization(app: FastifyInstance): void {
  app.setSerializerCompiler<z.ZodType>(({ schema, method, url }) => {
    let compiledSchema: z.ZodType | undefined;
    return (response) => {
      compiledSchema ??= z.compile(schema);
      const { data, error } = compiledSchema.safeParse(response);
      if (error) throw new ResponseSerializationError(method, url, { cause: error });
      return JSON.stringify(data);
    };
  });
}
