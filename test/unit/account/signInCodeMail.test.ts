import { createSignInCodeMail } from '../../../functions/src/mail/signInCodeMail';

const englishMail = createSignInCodeMail('sam@example.test', '012345', 'en-GB');

test.each(['subject', 'text', 'html'])('the %s holds the code and no placeholder', (part) => {
  expect(englishMail[part]).toContain('012345');
  expect(englishMail[part]).not.toContain('{{');
});

test.each([undefined, null, 'tlh', 'constructor', '"><script>'])('language %j falls back to English', (language) => {
  expect(createSignInCodeMail('sam@example.test', '012345', language)).toEqual(englishMail);
});
