import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from './endpoints';
import { buildOpenApiDocument } from './openApi';

const { paths } = buildOpenApiDocument();

test('every endpoint is an operation with a method and path of its own', () => {
  const operationIds = Object.values(paths).flatMap((operations) =>
    Object.values(operations).map((operation) => operation.operationId),
  );
  assert.deepEqual(operationIds.sort(), Object.keys(endpoints).sort());
});

test('input fields are divided between the path, the query and the body', () => {
  assert.equal(paths['/photos/{photoId}'].get.parameters[0].in, 'path');
  assert.equal(paths['/me/notifications'].get.parameters[0].in, 'query');
  const { schema } = paths['/auth/verify'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['phone', 'code']);
});
