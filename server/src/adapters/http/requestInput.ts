import { type Endpoint, JSON_BODY_LIMIT_BYTES } from '@ghatline/domain/contract/endpoint';
import { parseInput } from '@ghatline/domain/contract/parseInput';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';

const jsonBodySchema = z.record(z.string(), z.unknown(), 'Must be a JSON object').optional();

/** A value that does not convert stays a string, which the input schema then reports. */
function convertUrlValue(value: unknown, jsonType: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (jsonType === 'number' || jsonType === 'integer') return value.trim() ? Number(value) : value;
  if (jsonType === 'boolean' && (value === 'true' || value === 'false')) return value === 'true';
  return value;
}

/** Returns a function that reads a request's path, query and body as the endpoint's input. */
export function createInputReader({
  input,
  uploadLimitBytes,
}: Endpoint): (request: Request, response: Response) => Promise<unknown> {
  const { properties = {} } = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
  const fieldTypes = Object.entries(properties).map(
    ([name, schema]) => [name, typeof schema === 'object' ? schema.type : undefined] as const,
  );
  // Any Content-Type is read, so that a body is refused rather than silently ignored.
  const parseBody = uploadLimitBytes
    ? express.raw({ type: () => true, limit: uploadLimitBytes })
    : express.json({ type: () => true, limit: JSON_BODY_LIMIT_BYTES });

  function readUrlFields(source: Record<string, unknown>): Record<string, unknown> {
    const fields: Record<string, unknown> = {};
    for (const [name, jsonType] of fieldTypes) {
      if (source[name]) fields[name] = convertUrlValue(source[name], jsonType);
    }
    return fields;
  }

  return async (request, response) => {
    await new Promise<void>((resolve, reject) => {
      parseBody(request, response, (error?: Error) => (error ? reject(error) : resolve()));
    });
    const body: unknown = request.body;
    return parseInput(input, {
      ...readUrlFields(request.query),
      ...(uploadLimitBytes ? { file: body } : parseInput(jsonBodySchema, body)),
      ...readUrlFields(request.params),
    });
  };
}
