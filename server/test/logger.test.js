import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from '../src/logger.js';

function formatLogLine(error) {
  const lines = [];
  createLogger({ level: 'error', destination: { write: (line) => lines.push(line) } }).error(
    { error },
    'failed',
  );
  return lines[0];
}

it.each(['elena@example.com', '+13125550142'])('redacts %s from an error message', (value) => {
  expect(formatLogLine(new Error(`550 <${value}> was rejected`))).toContain('550 <[redacted]> was rejected');
});

it('omits the parameters of a failed query', () => {
  const error = new DrizzleQueryError('update attempts set notes = $1', ['Maxed out'], new Error('timeout'));

  expect(formatLogLine(error)).not.toContain('Maxed out');
});
