import { createApiClient } from '../support/apiClient';
import { PASSWORD, TODAY } from '../support/school';

import { getCode, repeatRequest, school } from './harness';

const email = 'mia@home.test';

function signUp(fields = {}) {
  return school.anonymous.post('/auth/signup', {
    email,
    password: PASSWORD,
    role: 'student',
    firstName: 'Mia',
    lastName: 'Klein',
    className: '7C1',
    ...fields,
  });
}

async function verifyAddress(fields = {}) {
  return school.anonymous.post('/auth/verify', {
    email,
    password: PASSWORD,
    code: await school.readMailedCode(email),
    ...fields,
  });
}

function signIn(password = PASSWORD, address = email) {
  return school.anonymous.post('/auth/signin', { email: address, password });
}

describe('sign-up', () => {
  it('creates an account with an empty wallet once the code is entered', async () => {
    await signUp();
    const { token, profile } = (await verifyAddress()).body;
    expect(profile).toMatchObject({ role: 'student', firstName: 'Mia', className: '7C1' });
    expect((await createApiClient(school.url, token).get('/wallet')).body.balanceCents).toBe(0);
  });

  it('allows no sign-in before verification', async () => {
    await signUp();
    expect((await signIn()).status).toBe(401);
  });

  it.each(['manager', 'counter'])('refuses the role %s', async (role) => {
    expect(await getCode(signUp({ role }))).toBe('invalid_input');
  });

  it('mails the code in the chosen language', async () => {
    await signUp({ language: 'de' });
    expect((await school.readMail(email))[0]?.subject).toBe('Ihr Forschett-Code');
  });

  it('accepts a code once', async () => {
    await signUp();
    const replies = await repeatRequest(2, () => verifyAddress());
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 15 minutes', async () => {
    await signUp();
    await school.setTime(TODAY, '07:15');
    expect(await getCode(verifyAddress())).toBe('invalid_code');
  });

  it('replaces an expired code on request', async () => {
    await signUp();
    await school.setTime(TODAY, '09:00');
    await school.anonymous.post('/auth/resend', { email });
    expect((await verifyAddress()).status).toBe(200);
  });

  it('counts wrong codes across resends', async () => {
    await signUp();
    await repeatRequest(5, () => verifyAddress({ code: 'wrong' }));
    await school.anonymous.post('/auth/resend', { email });
    expect(await getCode(verifyAddress())).toBe('too_many_attempts');
  });

  it.each([
    ['before', ['intruder pass', PASSWORD]],
    ['after', [PASSWORD, 'intruder pass']],
  ])("gives no access to someone who signs up with the owner's address %s the owner", async (_order, passwords) => {
    for (const password of passwords) await signUp({ password, firstName: password === PASSWORD ? 'Mia' : 'Intruder' });
    expect((await verifyAddress()).body.profile.firstName).toBe('Mia');
    expect((await signIn('intruder pass')).status).toBe(401);
  });

  it('sends one recipient at most five mails an hour', async () => {
    await repeatRequest(7, () => signUp());
    expect(await school.readMail(email)).toHaveLength(5);
  });
});

describe('with an existing account', () => {
  let user: Awaited<ReturnType<typeof school.createUser>>;
  beforeEach(async () => (user = await school.createUser({ email, password: PASSWORD })));

  it.each(['signup', 'signin', 'verify', 'resend', 'forgot', 'reset', 'invitation'])(
    '/auth/%s answers a known and an unknown address alike',
    async (action) => {
      const fields = { password: 'some other one', code: '000000', role: 'parent', firstName: 'A', lastName: 'B' };
      const [known, unknown] = await Promise.all(
        [email, 'nobody@home.test'].map((address) =>
          school.anonymous.post(`/auth/${action}`, { ...fields, email: address }),
        ),
      );
      expect([known?.status, known?.text]).toEqual([unknown?.status, unknown?.text]);
    },
  );

  it('signs in whatever the case of the address', async () => {
    expect((await signIn(PASSWORD, ' Mia@Home.TEST ')).body.profile.id).toBe(user.id);
  });

  it('answers a wrong password with 401', async () => {
    expect(await signIn('wrong')).toMatchObject({ status: 401, body: { message: 'Wrong e-mail or password' } });
  });

  it('stores an Argon2id hash and no token', async () => {
    expect(school.db.getValue('SELECT password_hash FROM logins WHERE email = ?', email)).toMatch(/^\$argon2id\$/);
    expect(school.db.connection.serialize().includes(user.token)).toBe(false);
  });

  it('keeps a token for 89 days and not for 91', async () => {
    await school.setTime('2027-04-06', '07:00');
    expect((await user.get('/me')).status).toBe(200);
    school.clock.holdAt('2027-04-08T07:00Z');
    expect((await user.get('/me')).status).toBe(401);
  });

  it('ends the other sessions when the password is changed', async () => {
    const otherDevice = createApiClient(school.url, (await signIn()).body.token);
    await user.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another secret' });
    expect([(await user.get('/me')).status, (await otherDevice.get('/me')).status]).toEqual([200, 401]);
  });

  it('changes the password only with the current one', async () => {
    expect(
      await getCode(user.post('/auth/password', { currentPassword: 'wrong', newPassword: 'another secret' })),
    ).toBe('wrong_password');
  });

  it('ends every session on a reset, whose code works once', async () => {
    await school.anonymous.post('/auth/forgot', { email });
    const reset = { email, code: await school.readMailedCode(email), password: 'another secret' };
    await school.anonymous.post('/auth/reset', reset);
    expect((await user.get('/me')).status).toBe(401);
    expect(await getCode(school.anonymous.post('/auth/reset', reset))).toBe('invalid_code');
  });
});

describe('team', () => {
  const invitee = { email, firstName: 'Mia', lastName: 'Klein', role: 'counter' };

  async function acceptInvitation() {
    return school.anonymous.post('/auth/invitation', {
      email,
      code: await school.readMailedCode(email),
      password: PASSWORD,
    });
  }

  it('gives an invited person the invited role', async () => {
    await school.manager.post('/team/invitations', invitee);
    expect((await acceptInvitation()).body.profile.role).toBe('counter');
  });

  it('voids the invitations of a removed manager', async () => {
    const formerManager = await school.createUser({ role: 'manager' });
    await formerManager.post('/team/invitations', { ...invitee, role: 'manager' });
    await school.manager.delete(`/team/members/${formerManager.id}`);
    expect(await getCode(acceptInvitation())).toBe('invalid_code');
  });

  it('keeps the last manager', async () => {
    expect(await getCode(school.manager.delete(`/team/members/${school.manager.id}`))).toBe('last_manager');
  });
});
