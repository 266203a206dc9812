import { describe, expect, it } from 'vitest';
import { buildRequest, OPERATIONS, resolveSchema, sendRequest } from '../support/operations.js';
import { createTestFamily } from '../support/testApp.js';

/** Every text and list in a request body, at any depth, with the path that leads to it. */
function listFields(reference, path = []) {
  const schema = resolveSchema(reference);
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  const type = [schema.type].flat()[0];
  return [
    ...(type === 'string' || type === 'array' ? [{ path, schema }] : []),
    ...alternatives.flatMap((alternative) => listFields(alternative, path)),
    ...(schema.items ? listFields(schema.items, [...path, 0]) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => listFields(field, [...path, name])),
  ];
}

const FIELDS = OPERATIONS.flatMap((operation) =>
  listFields(operation.bodySchema ?? {}).map((field) => ({ ...field, operation })),
);

const formatField = ({ operation, path }) => `${operation.id} ${path.join('.')}`;

describe('every text and list in a request body', () => {
  it('has a maximum length or a fixed format', () => {
    const isBounded = ({ schema }) =>
      ['maxLength', 'maxItems', 'enum', 'const', 'pattern'].some((keyword) => keyword in (schema.allOf?.[0] ?? schema));

    expect(FIELDS.filter((field) => !isBounded(field)).map(formatField)).toEqual([]);
  });

  it('is rejected with its limit when it exceeds the limit by one', async () => {
    const { ann } = await createTestFamily();
    const fields = FIELDS.filter(
      ({ operation, path, schema }) =>
        operation.bodySchema.properties && path.length === 1 && (schema.maxLength ?? schema.maxItems),
    );

    const failures = [];
    for (const field of fields) {
      const { maxLength, maxItems } = field.schema;
      const request = buildRequest(field.operation, () => 'id');
      request.body[field.path[0]] = maxLength ? 'x'.repeat(maxLength + 1) : Array(maxItems + 1).fill('id');
      const { status, body } = await sendRequest(ann, field.operation, request);
      if (status !== 400 || !body.message.includes(String(maxLength ?? maxItems))) {
        failures.push(`${formatField(field)}: ${status} ${body.message}`);
      }
    }

    expect(fields.length).toBeGreaterThan(100);
    expect(failures).toEqual([]);
  });
});
