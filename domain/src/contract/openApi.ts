import { z } from 'zod';
import { type Endpoint, fileOutputSchema, hasJsonBody, PATH_PARAMETER_PATTERN } from './endpoint';
import { endpoints } from './endpoints';
import { errorBodySchema } from './errorDefinition';

const BINARY_CONTENT = { 'application/octet-stream': {} };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return jsonSchema;
}

function describeJsonContent(schema: object): object {
  return { 'application/json': { schema } };
}

/** Divides the fields of `endpoint.input` between the path, the query and the body. */
function describeInput(endpoint: Endpoint): object {
  const { properties = {}, required = [] } = toJsonSchema(endpoint.input, 'input');
  const pathNames = Array.from(endpoint.path.matchAll(PATH_PARAMETER_PATTERN), ([, name]) => name);
  const parameters: object[] = [];
  const bodyProperties: Record<string, unknown> = {};

  for (const [name, schema] of Object.entries(properties)) {
    if (pathNames.includes(name)) parameters.push({ name, in: 'path', required: true, schema });
    else if (hasJsonBody(endpoint) || name === 'file') bodyProperties[name] = schema;
    else parameters.push({ name, in: 'query', required: required.includes(name), schema });
  }
  if (Object.keys(bodyProperties).length === 0) return { parameters };

  const content = endpoint.uploadLimitBytes
    ? BINARY_CONTENT
    : describeJsonContent({
        type: 'object',
        properties: bodyProperties,
        required: required.filter((name) => name in bodyProperties),
      });
  return { parameters, requestBody: { content } };
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  const content =
    endpoint.output === fileOutputSchema
      ? BINARY_CONTENT
      : describeJsonContent(toJsonSchema(endpoint.output, 'output'));
  return {
    operationId,
    summary: endpoint.summary,
    security: endpoint.isPublic ? [] : [{ session: [] }],
    ...describeInput(endpoint),
    responses: {
      200: { description: 'Success', content },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const operations = (paths[endpoint.path.replace(PATH_PARAMETER_PATTERN, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = describeOperation(name, endpoint);
  }
  const errorContent = describeJsonContent(toJsonSchema(errorBodySchema, 'output'));
  return {
    openapi: '3.1.0',
    info: { title: 'Ghatline API', version: '1' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or a failure', content: errorContent } },
    },
  };
}
