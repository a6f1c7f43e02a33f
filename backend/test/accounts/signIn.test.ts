import { createHash, randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { createLocalIdentityProvider } from '../../../dev/server/standIns/identityProvider';
import { ApiClient, setUpTestServer, sql } from '../../../test/support';

const server = setUpTestServer();

function generateEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

async function requestCode(email) {
  await server.anonymous.call(accountRoutes.requestCode, { body: { email } });
  return server.anonymous.readLatestEmailCode(email);
}

function verifyCode(email, code) {
  return server.anonymous.call(accountRoutes.verifyCode, { body: { email, code } });
}

function sendWrongCodes(email, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.allSettled(
    Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)),
  );
}

describe('e-mail codes', () => {
  test('a code creates an account that still needs onboarding', async () => {
    const email = generateEmail();
    const { user } = await verifyCode(email, await requestCode(email));
    expect(user).toMatchObject({
      email,
      isOnboarded: false,
      trackingConsent: false,
      coinBalance: 0,
    });
  });

  test('case and spaces in the address and the code are ignored', async () => {
    const email = generateEmail();
    const { user } = await server.anonymous.signIn(email);
    const code = await requestCode(email);
    const result = await verifyCode(
      ` ${email.toUpperCase()}\u200e\n`,
      ` ${code.slice(0, 3)}\u00a0${code.slice(3)} `,
    );
    expect(result.user.id).toBe(user.id);
  });

  test('a code is accepted once among parallel requests', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => verifyCode(email, code)));
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });

  test('the fifth attempt can succeed', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 4);
    await expect(verifyCode(email, code)).resolves.toHaveProperty('token');
  });

  test('five parallel wrong attempts invalidate the code', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 5);
    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('a code expires after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await server.advanceClock(601);
    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('an address gets five unused codes an hour', async () => {
    const email = generateEmail();
    await Promise.all([1, 2, 3, 4, 5].map(() => requestCode(email)));
    await expect(requestCode(email)).rejects.toMatchObject({ status: 429 });
    await server.advanceClock(3601);
    await expect(requestCode(email)).resolves.toMatch(/^\d{6}$/);
  });

  test('a sign-in code cannot confirm an e-mail change', async () => {
    const user = await server.createUser();
    const email = generateEmail();
    const body = { email, code: await requestCode(email) };
    await expect(user.call(accountRoutes.changeEmail, { body })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('the session token is stored only as a hash', async () => {
    const { token, user } = await server.anonymous.signIn(generateEmail());
    const session = await server.db.queryOne(
      sql`SELECT * FROM sessions WHERE user_id = ${user.id}`,
    );
    expect(session.tokenHash.toString('hex')).toBe(
      createHash('sha256').update(token).digest('hex'),
    );
  });
});

describe('identity providers', () => {
  async function signInWith(provider, claims, extraBody = {}) {
    const identityToken = await server.standIns.identity.signToken(provider, {
      sub: randomUUID(),
      email_verified: true,
      ...claims,
    });
    const route =
      provider === 'apple' ? accountRoutes.signInWithApple : accountRoutes.signInWithGoogle;
    return server.anonymous.call(route, { body: { identityToken, ...extraBody } });
  }

  describe.each(['apple', 'google'])('%s', provider => {
    test.each([
      { aud: 'another.app' },
      { iss: 'https://issuer.example' },
      { exp: 1 },
      { sub: undefined },
    ])('rejects the claims %o', async claims => {
      await expect(signInWith(provider, claims)).rejects.toMatchObject({
        code: 'invalid_identity_token',
      });
    });

    test('rejects a token signed with another key', async () => {
      const identityToken = await createLocalIdentityProvider(server.url).signToken(provider, {
        sub: 'subject',
      });
      await expect(signInWith(provider, {}, { identityToken })).rejects.toMatchObject({
        code: 'invalid_identity_token',
      });
    });

    test('keys the account on the subject, not the address', async () => {
      const sub = randomUUID();
      const first = await signInWith(provider, { sub, email: generateEmail('gmail.com') });
      const second = await signInWith(provider, { sub, email: generateEmail() });
      expect(second.user.id).toBe(first.user.id);
    });

    test('links a trusted address to its existing account', async () => {
      const user = await server.createUser({ email: generateEmail('gmail.com') });
      expect((await signInWith(provider, { email: user.email })).user.id).toBe(user.id);
    });
  });

  test('Apple: email_verified "false" does not open the account of that address', async () => {
    const { email } = await server.createUser();
    expect((await signInWith('apple', { email, email_verified: 'false' })).user.email).toBeNull();
  });

  describe('Apple nonce', () => {
    const claims = { nonce: createHash('sha256').update('raw-nonce').digest('hex') };

    test('accepts the value whose digest is in the token', async () => {
      await expect(signInWith('apple', claims, { nonce: 'raw-nonce' })).resolves.toHaveProperty(
        'token',
      );
    });

    test.each([undefined, 'other-nonce', claims.nonce])('rejects %s', async nonce => {
      await expect(signInWith('apple', claims, { nonce })).rejects.toMatchObject({ status: 401 });
    });
  });

  test('Apple: deleting the account revokes its refresh token', async () => {
    const { token } = await signInWith('apple', {}, { authorizationCode: 'code-1' });
    await server.waitForJobs();
    await new ApiClient(server.url, { Authorization: `Bearer ${token}` }).call(
      accountRoutes.deleteMe,
    );
    await server.waitForJobs();
    expect(server.standIns.identity.revokedRefreshTokens).toEqual(['refresh-code-1']);
  });

  test('Google: an address that Google does not host needs an e-mail code', async () => {
    const { email } = await server.createUser();
    await expect(signInWith('google', { email })).rejects.toMatchObject({
      code: 'email_code_required',
      email,
    });
  });

  test('Google: the e-mail code links the identity to the account', async () => {
    const { id, email } = await server.createUser();
    const { user } = await signInWith('google', { email }, { code: await requestCode(email) });
    expect(user.id).toBe(id);
  });
});
