export function findLastMail(app, to) {
  return app.mail.sent.findLast((mail) => mail.to === to);
}

export function readMailCode(app, to) {
  return findLastMail(app, to).text.match(/^\d{6}$/m)[0];
}

/** The path of the first link in the last mail to that address. */
export function readMailLinkPath(app, to) {
  return new URL(findLastMail(app, to).text.match(/https?:\S+/)[0]).pathname;
}

export function readMailLinkToken(app, to) {
  return readMailLinkPath(app, to).split('/').at(-1);
}

/** Confirms the member's identity with a mailed code, which sensitive operations require. */
export async function confirmIdentityByCode(app, member) {
  await member.post('/api/account/identity-codes');
  await member.post('/api/account/identity-confirmations', { code: readMailCode(app, member.email) });
}

/** A confirmed account that has no family yet. */
export async function createAccount(app, email, password?) {
  const { body: signUp } = await app.anonymous.post('/api/auth/sign-up', { email, password, hasAcceptedTerms: true });
  const { body } = await app.anonymous.post('/api/auth/verify-code', {
    ...signUp,
    email,
    code: readMailCode(app, email),
  });
  return { ...app.createClient(body.token), email, token: body.token };
}
