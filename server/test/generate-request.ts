import fc, { type Arbitrary } from 'fast-check';

/** The part of JSON Schema that the OpenAPI document uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

const ENGLISH_TEXT = 'We sent the new plan to the whole team today, and they liked it. '.repeat(3);

const malformedStrings = fc.constantFrom(
  '',
  '\0',
  '\uD800',
  `${ENGLISH_TEXT}\0`,
  `\uDC00${ENGLISH_TEXT}`,
  'x'.repeat(30_000),
  '__proto__',
  'constructor',
  "'; --",
  '0000-00-00',
);
const malformedValues = fc.oneof(
  malformedStrings,
  fc.constantFrom(null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e300, [], {}, [[]], [null]),
);

/** Generates values of the shape of `schema`, in which about one field in four is malformed. */
export function generateValue(
  schema: JsonSchema,
  components: Record<string, JsonSchema>,
  knownValues: Record<string, string>,
): Arbitrary<unknown> {
  function generateField(fieldSchema: JsonSchema, name = ''): Arbitrary<unknown> {
    const knownValue = knownValues[name];
    const wellFormed = knownValue ? fc.constant(knownValue) : generateWellFormed(fieldSchema);
    return fc.oneof(
      { weight: 3, arbitrary: wellFormed },
      { weight: 1, arbitrary: malformedValues },
    );
  }

  function generateWellFormed(node: JsonSchema): Arbitrary<unknown> {
    const variants = node.anyOf ?? node.oneOf;
    if (node.$ref) {
      return generateWellFormed(components[node.$ref.split('/').at(-1) ?? ''] ?? {});
    }
    if (variants) {
      return fc.oneof(...variants.map(generateWellFormed));
    }
    if (node.properties) {
      const fields = Object.entries(node.properties);
      return fc.record(
        Object.fromEntries(fields.map(([name, field]) => [name, generateField(field, name)])),
      );
    }
    if (node.items) {
      return fc.array(generateField(node.items), { maxLength: 4 });
    }
    return generateScalar(node);
  }

  return generateWellFormed(schema);
}

function generateScalar(schema: JsonSchema): Arbitrary<unknown> {
  if (schema.enum ?? 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  switch (schema.format ?? schema.type) {
    case 'uuid':
      return fc.uuid({ version: 4 });
    case 'date':
      return fc.constant('2027-01-01');
    case 'date-time':
      return fc.constant('2027-01-01T00:00:00Z');
    case 'integer':
    case 'number':
      return fc.integer({ min: 1, max: 3 });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constantFrom('plan', ENGLISH_TEXT);
  }
}
