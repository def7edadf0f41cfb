import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveAppLink } from './appLinks';

test('an invitation link opens the invitation, and any other link is unchanged', () => {
  assert.equal(
    resolveAppLink({ path: 'https://ghatline.example/i/K7MQX4HT?from=chat' }),
    '/invite/K7MQX4HT',
  );
  assert.equal(resolveAppLink({ path: 'ghatline://documents' }), 'ghatline://documents');
});
