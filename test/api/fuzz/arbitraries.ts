import { DAY_MS } from '@ghatline/domain/common/time';
import fc from 'fast-check';
import { z } from 'zod';

const EDGE_STRINGS = [
  ...['', ' ', '\0', '\ud800', '\u200b', '\u202e', '\r\n', 'İ', 'ß', '🏍️', 'ಬೆಂಗಳೂರು', '१२३'],
  ...['%', '_', '\\', "'", '"', '{}', '$1', '<b>', '{{title}}', '=1+1', '__proto__', 'constructor'],
  ...['null', 'true', 'NaN', 'Infinity', '-0', '1e400', '0x10', '0000-00-00T00:00:00Z'],
];
const EDGE_NUMBERS = [0, -1, 1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e39, -1e39, 1e308, 1e-46, 5e-324];
const EDGE_TIMES = [
  '1970-01-01T00:00:00Z',
  '2099-12-31T23:59:59.999999Z',
  '9999-12-31T23:59:59-23:59',
];
const INDIA_RANGES = { lat: { min: 8, max: 35 }, lng: { min: 68, max: 97 } };
const MAX_GENERATED_LENGTH = 20_000;

const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_STRINGS),
  fc.string(),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom('Mysuru', 'a', ',', ...EDGE_STRINGS), maxLength: 5 }),
);
const numberArbitrary = fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.double(), fc.integer());
const timeArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_TIMES),
  ...[DAY_MS, 400 * DAY_MS].map((rangeMs) =>
    fc
      .integer({ min: -rangeMs, max: rangeMs })
      .map((offsetMs) => new Date(Date.now() + offsetMs).toISOString()),
  ),
);

function chooseWeighted(...entries) {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function mapProperties(schema, createArbitrary) {
  const entries = Object.entries(schema.properties ?? {});
  return fc.record(
    Object.fromEntries(entries.map(([name, property]) => [name, createArbitrary(property, name)])),
  );
}

function createValidString(schema, name, ids) {
  if (schema.format === 'uuid') return chooseWeighted([5, fc.constantFrom(...ids)], [1, fc.uuid()]);
  if (schema.format === 'date-time') return timeArbitrary;
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  if (name === 'cursor') {
    const sortKeys = fc.array(
      fc.oneof(textArbitrary, numberArbitrary, timeArbitrary, fc.boolean()),
      { maxLength: 2 },
    );
    return sortKeys.map((keys) =>
      Buffer.from(JSON.stringify([...keys, ids[0]])).toString('base64url'),
    );
  }
  const longestText = textArbitrary.map((text) =>
    ''.padEnd(Math.min(schema.maxLength ?? 100, MAX_GENERATED_LENGTH), text),
  );
  return chooseWeighted([4, textArbitrary], [1, longestText]);
}

function createValidNumber({ type, minimum: min, maximum: max }, name) {
  const limits = [min, max].filter((limit) => limit !== undefined);
  const edges = EDGE_NUMBERS.filter((edge) => !(edge < min || edge > max));
  const range = INDIA_RANGES[name.slice(-3).toLowerCase()];
  const scale = 1e5;
  return fc.oneof(
    fc.constantFrom(...limits, ...edges),
    type === 'integer' ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true }),
    ...(range
      ? [
          fc
            .integer({ min: range.min * scale, max: range.max * scale })
            .map((value) => value / scale),
        ]
      : []),
  );
}

/** Values that match a JSON Schema. Refinements that it cannot express may still refuse them. */
function createValidValue(schema, name, ids) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((item) => createValidValue(item, name, ids)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object':
      return mapProperties(schema, (property, key) => {
        const value = createValidValue(property, key, ids);
        return schema.required?.includes(key)
          ? value
          : fc.option(value, { nil: undefined, freq: 2 });
      });
    case 'array':
      return fc.array(createValidValue(schema.items, name, ids), {
        minLength: schema.minItems ?? 0,
        maxLength: schema.maxItems ?? 10,
      });
    case 'string':
      return createValidString(schema, name, ids);
    case 'number':
    case 'integer':
      return createValidNumber(schema, name);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.uint8Array();
  }
}

/** Values of any type, and values just past the limits of `schema`. */
function createInvalidValue(schema, value) {
  const { minimum = 0, maximum = 0, maxLength = 0, maxItems = 0 } = schema;
  return fc.oneof(
    textArbitrary,
    numberArbitrary,
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, null, [value], minimum - 1, maximum + 1),
    fc.constantFrom(
      'a'.repeat(Math.min(maxLength, MAX_GENERATED_LENGTH) + 1),
      Array(maxItems + 1).fill(value?.[0]),
    ),
  );
}

function createDamagedFile(bytes: Uint8Array) {
  const indexArbitrary = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc.constant(bytes),
    indexArbitrary.map((length) => bytes.subarray(0, length)),
    fc.tuple(indexArbitrary, fc.nat(255)).map(([index, byte]) => bytes.with(index, byte)),
  );
}

/** Variants of `value` that keep most of its parts, so that they get past validation and access checks. */
function createVariant(schema, name, ids, value) {
  if (value instanceof Uint8Array) return createDamagedFile(value);
  let similarValue = fc.constant(value);
  if (value && schema.properties) {
    similarValue = mapProperties(schema, (property, key) =>
      createVariant(property, key, ids, value[key]),
    );
  } else if (value && schema.items) {
    similarValue = fc.tuple(...value.map((item) => createVariant(schema.items, name, ids, item)));
  }
  const validWeight = value === undefined ? 6 : 3;
  return chooseWeighted(
    [10, fc.constant(value)],
    [4, similarValue],
    [validWeight, createValidValue(schema, name, ids)],
    [1, createInvalidValue(schema, value)],
  );
}

/** Valid and invalid inputs: variants of `acceptedInput`, and inputs made from the schema alone. */
export function createInputArbitrary(
  inputSchema: z.ZodObject,
  acceptedInput: object,
  ids: string[],
) {
  const schema = z.toJSONSchema(inputSchema, { io: 'input', unrepresentable: 'any' });
  const oneInvalidField = Object.entries(schema.properties).map(([name, property]) =>
    createInvalidValue(property, acceptedInput[name]).map((value) => ({
      ...acceptedInput,
      [name]: value,
    })),
  );
  return chooseWeighted(
    [
      4,
      mapProperties(schema, (property, name) =>
        createVariant(property, name, ids, acceptedInput[name]),
      ),
    ],
    [1, fc.oneof(fc.constant({ ...acceptedInput, unknownField: 1 }), ...oneInvalidField)],
    [1, createValidValue(schema, '', ids)],
  );
}
