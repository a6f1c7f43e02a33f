import { accountRoutes } from '@afterglow/contract/accounts';
import { setUpTestServer } from '../../../test/support';
import { PRODUCTION_RATE_LIMITS } from '../../src/middlewares/rateLimits';

const server = setUpTestServer(() => ({
  environment: { OPERATOR_NAME: 'Glow & <Co>', OPERATOR_EMAIL: 'help@example.com' },
}));

function submitEmail(email) {
  return server.http.post('/delete-account').type('form').send({ email });
}

function submitCode(email, code) {
  return server.http.post('/delete-account/confirm').type('form').send({ email, code });
}

test.each([
  ['/terms', 'en', 'Terms of use'],
  ['/terms', 'fr-CA', 'Conditions d’utilisation'],
  ['/privacy', 'de', 'Privacy notice'],
  ['/privacy', 'fr', 'Politique de confidentialité'],
  ['/safety', 'en-GB', 'Safety standards'],
  ['/safety', 'fr', 'Règles de sécurité'],
  ['/delete-account', 'en', 'Delete your account'],
  ['/delete-account', 'fr', 'Supprimer votre compte'],
])('GET %s with Accept-Language %s has the title "%s"', async (path, language, title) => {
  const { text } = await server.http.get(path).set('Accept-Language', language).expect(200);
  expect(text).toContain(`<h1>${title}</h1>`);
});

test('a legal page gives the escaped name and the address of the operator', async () => {
  const { text } = await server.http.get('/privacy');
  expect(text).toContain('Glow &amp; &lt;Co&gt;');
  expect(text).toContain('mailto:help@example.com');
});

test.each([
  ['en', 'copies can remain in our backups'],
  ['fr', 'des copies peuvent subsister dans nos sauvegardes'],
])(
  'the privacy notice in %s says that backups can retain deleted data',
  async (language, phrase) => {
    const { text } = await server.http.get('/privacy').set('Accept-Language', language);
    expect(text).toContain(phrase);
  },
);

describe('the deletion page', () => {
  test('deletes the account, with the address and the code as people type them', async () => {
    const user = await server.createUser();
    await submitEmail(` ${user.email.toUpperCase()} `).expect(200);
    const code = await server.anonymous.readLatestEmailCode(user.email);
    await submitCode(user.email, `${code.slice(0, 3)} ${code.slice(3)}`).expect(200, /is deleted/);
    await expect(user.call(accountRoutes.getMe)).rejects.toMatchObject({ status: 401 });
    expect(await (await server.signIn(user.email)).call(accountRoutes.getMe)).toMatchObject({
      status: 'deleted',
    });
  });

  test('replies identically for an address with and without an account', async () => {
    const { email } = await server.createUser();
    const knownPage = await submitEmail(email).expect(200);
    const unknownPage = await submitEmail('unknown@example.com').expect(200);
    expect(knownPage.text.replaceAll(email, 'unknown@example.com')).toBe(unknownPage.text);
  });

  test('tells the verified owner of an address that it has no account', async () => {
    const email = 'no-account@example.com';
    await submitEmail(email);
    await submitCode(email, await server.anonymous.readLatestEmailCode(email)).expect(
      200,
      /Nothing to delete/,
    );
  });

  test('rejects a sign-in code', async () => {
    const user = await server.createUser();
    await server.anonymous.call(accountRoutes.requestCode, { body: { email: user.email } });
    await submitCode(user.email, await server.anonymous.readLatestEmailCode(user.email)).expect(
      /wrong or has expired/,
    );
    expect((await user.call(accountRoutes.getMe)).status).toBe('active');
  });

  test('shows an invalid address again, escaped', () =>
    submitEmail('"><b>').expect(400, /value="&quot;&gt;&lt;b&gt;"/));

  test('shows the form again for a request without a body', () =>
    server.http.post('/delete-account').expect(400, /Enter an e-mail address/));

  test('limits the attempts from one IP address', async () => {
    for (let index = 0; index < PRODUCTION_RATE_LIMITS.signInRequestsPerTenMinutesPerIp; index++) {
      await submitCode('unknown@example.com', 'invalid');
    }
    await submitEmail('other@example.com').expect(429, /Too many attempts/);
  });
});
