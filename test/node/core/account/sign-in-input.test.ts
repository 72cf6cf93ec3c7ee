import { emailSchema, signInCodeSchema } from '@tracker/core/account';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ' Mila@Example.ORG\n',
  'Mila R <mila@example.org>',
  'mailto:mila@example.org',
  '\u202amila@example.org\u202c',
  'ｍｉｌａ＠ｅｘａｍｐｌｅ．ｏｒｇ',
])('the address %j is read as mila@example.org', (text) => {
  expect(emailSchema.parse(text)).toBe('mila@example.org');
});

test('dots, apostrophes and plus tags are kept', () => {
  expect(emailSchema.parse("m.o'r+films@example.org")).toBe("m.o'r+films@example.org");
});

test.each([
  '',
  'mila@example',
  'mila@example.org, noor@example.org',
  'mila@example.org\r\nBcc: noor@example.org',
  'mi\0la@example.org',
  `${'a'.repeat(250)}@example.org`,
])('%j is not an address', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test('the server reads an address that the app has normalized as the same address', () => {
  fc.assert(
    fc.property(
      fc.mixedCase(fc.stringMatching(/^ ?[a-z0-9_+]{1,9}@[a-z]{1,9}\.org ?$/)),
      (text) => {
        const address = emailSchema.parse(text);
        expect(emailSchema.parse(address)).toBe(address);
      },
    ),
  );
});

test.each([
  ' 012 345\n',
  '012-345',
  'Your sign-in code is 012345',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲۳۴۵',
])('the code %j is read as 012345', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('012345');
});

test.each(['', '12345', '1234567', 'abcdef'])('%j is not a code', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false);
});
