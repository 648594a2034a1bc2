import { z } from 'zod';

/** A zod transform that parses `text`, or reports an issue if it is not JSON. */
export function parseJsonText(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'must be JSON' });
    return z.NEVER;
  }
}
