import { noteSchema, phoneSchema } from '@tipahiya/domain/input';
import { findUserByPhone } from '@tipahiya/functions/auth/users';
import type { OperatorContext } from '@tipahiya/functions/context';
import { InvalidArgumentError, Option } from 'commander';
import * as v from 'valibot';

export function createArgumentParser<Output>(
  schema: v.GenericSchema<string, Output>,
  expectation: string,
): (text: string) => Output {
  return text => {
    const parsed = v.safeParse(schema, text);
    if (!parsed.success) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return parsed.output;
  };
}

export const parseId = createArgumentParser(
  v.pipe(v.string(), v.trim(), v.regex(/^[\w-]+$/)),
  'an id of letters, digits, - and _',
);

export function createNoteOption(description: string): Option {
  const parseNote = createArgumentParser(v.pipe(noteSchema, v.nonEmpty()), '1 to 500 characters');
  return new Option('--note <text>', description).argParser(parseNote).makeOptionMandatory();
}

/** Accepts a user id, or a phone number in any form that the app accepts. */
export async function resolveUserId({ auth }: OperatorContext, idOrPhone: string): Promise<string> {
  if (/[A-Za-z]/.test(idOrPhone)) return parseId(idOrPhone);
  const phone = v.safeParse(phoneSchema, idOrPhone);
  if (!phone.success)
    throw new Error(`"${idOrPhone}" is neither an id nor a 10-digit mobile number starting with 6 to 9.`);
  const user = await findUserByPhone(auth, phone.output);
  if (!user) throw new Error(`No account has the number ${phone.output}.`);
  return user.uid;
}
