import * as v from 'valibot';

/** Throws an error that names every missing or invalid setting. It omits values, which may be secrets. */
export function parseSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, input, { abortPipeEarly: true });
  if (parsed.success) return parsed.output;
  const problems = parsed.issues.map(issue => {
    const name = v.getDotPath(issue) ?? 'the settings object';
    if (issue.expected === 'never') return `${name} is not a setting`;
    if (issue.input === undefined || issue.input === '') return `${name} is missing`;
    return `${name} is invalid (expected ${[issue.type, issue.expected].join(' ').trim()})`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}.`);
}
