import { listNames, t } from '.';
import { AWKWARD_NAMES } from '../../tests/support/names';
import en from './en.json';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

test.each(flatten(en).filter(([, text]) => text.includes('{{name}}')))(
  '%s keeps a name as typed',
  (key, text) => {
    for (const name of AWKWARD_NAMES)
      expect(t(key, { name, count: 1 })).toBe(text.split('{{name}}').join(name));
  },
);

test('a long list of names ends in a count', () => {
  expect(listNames([...'ABCDEFG'])).toBe('A, B, C, D, E and 2 more');
});
