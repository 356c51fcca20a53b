import { en } from '../en';
import { es } from '../es';
import { resolveLocale } from '../i18n';

function listPlaceholders(node: unknown, key = ''): [string, string[]][] {
  if (typeof node === 'string')
    return [[key, [...new Set(node.match(/{{(?!count)\w+/g))].sort()]];
  return Object.entries(node as object).flatMap(([name, child]) =>
    listPlaceholders(child, `${key}.${name}`)
  );
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(
    Object.fromEntries(listPlaceholders(en))
  );
});

test.each([
  ['system', 'es-UY', 'es-UY'],
  ['system', 'de-DE', 'en'],
  ['en', 'en-GB', 'en-GB'],
  ['es', 'en-GB', 'es'],
] as const)(
  'the setting %s on a %s device resolves to %s',
  (setting, deviceLanguageTag, expected) => {
    expect(resolveLocale(setting, deviceLanguageTag)).toBe(expected);
  }
);
