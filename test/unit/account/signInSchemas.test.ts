import { codeSchema, emailSchema } from '../../../domain/account/signIn';

describe('emailSchema', () => {
  test.each([
    'Sam@Example.COM',
    '  sam@example.com\n',
    '\u00a0sam@example.com',
    '\u202asam@example.com\u202c',
    'sam＠example.com',
  ])('normalises %j', (input) => expect(emailSchema.parse(input)).toBe('sam@example.com'));

  test.each(["o'neill@example.ie", 'sam+u12@mail.example.co.uk', 'a_b-c.d@xn--mnchen-3ya.de'])('accepts %s', (input) =>
    expect(emailSchema.parse(input)).toBe(input),
  );

  test.each([
    'sam',
    'sam@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@b.com`,
  ])('refuses %j', (input) => expect(emailSchema.safeParse(input).error?.issues[0]?.message).toBe('invalidEmail'));

  test('reports a blank address as missing', () => {
    expect(emailSchema.safeParse('  ').error?.issues[0]?.message).toBe('emailRequired');
  });
});

describe('codeSchema', () => {
  test.each(['012 345', ' 012345\n', '012-345', '012\u202f345', '０１２３４５'])('normalises %j', (input) =>
    expect(codeSchema.parse(input)).toBe('012345'),
  );

  test.each(['', '12345', '1234567', '12345a', 123456])('refuses %j', (input) =>
    expect(codeSchema.safeParse(input).success).toBe(false),
  );
});
