import { describe, expect, test } from 'vitest';
import { CATALOGUES } from './catalogues';

const ARGUMENTS = [7001, 7002];

function listTexts(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  if (typeof node === 'function') return [[path, node(...ARGUMENTS)]];
  return Object.entries(node).flatMap(([key, child]) =>
    key === 'locale' ? [] : listTexts(child, `${path}.${key}`),
  );
}

function listUsedArguments(catalogue) {
  return Object.fromEntries(
    listTexts(catalogue).map(([path, text]) => [path, ARGUMENTS.filter(argument => text.includes(argument))]),
  );
}

describe.each(['hi', 'bn'])('the %s catalogue', language => {
  test('has no Latin letters', () => {
    expect(listTexts(CATALOGUES[language]).filter(([, text]) => /[a-z]/i.test(text))).toEqual([]);
  });

  test('uses every argument that English uses', () => {
    expect(listUsedArguments(CATALOGUES[language])).toEqual(listUsedArguments(CATALOGUES.en));
  });
});
