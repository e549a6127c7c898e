import { logger } from 'firebase-functions/logger';
import { PRIVACY_NOTICE, TERMS_OF_USE } from '@content/legal';
import { serveHandler } from '@tests/support/serveHandler';
import { createSignInContext, getLastMailedCode } from '@tests/support/signInContext';
import { createPageFunctions } from '../../functions/src/pages';
import { escapeText } from '../../functions/src/pages/renderPage';
import { isAccountDeleted } from '../../functions/src/shared/callables';
import {
  createSignInClient,
  EMAIL,
  getFailureReason,
} from '../../functions/src/signIn/__tests__/signInClient';
import { findAccountUid, findOrCreateAccount } from '../../functions/src/signIn/identities';

let context;
const getUrl = serveHandler((request, response) =>
  createPageFunctions(context, context)[request.path.slice(1)](request, response),
);

beforeEach(() => {
  context = createSignInContext();
});

it.each([
  ['privacyNotice', PRIVACY_NOTICE],
  ['termsOfUse', TERMS_OF_USE],
])('serves every section of the app’s %s', async (name, { sections }) => {
  const html = await (await fetch(`${getUrl()}/${name}`)).text();

  expect(sections.filter(({ body }) => !html.includes(escapeText(body)))).toEqual([]);
});

it('serves every font that a page names', async () => {
  const pageUrl = `${getUrl()}/privacyNotice`;
  const queries = (await (await fetch(pageUrl)).text()).match(/\?font=\w+/g);

  const responses = await Promise.all(
    queries.map((query) => fetch(pageUrl + query, { method: 'HEAD' })),
  );

  expect(responses.map(({ headers }) => headers.get('content-type'))).toEqual(
    Array(4).fill('font/ttf'),
  );
});

describe('accountDeletion', () => {
  let uid;

  beforeEach(async () => {
    uid = await findOrCreateAccount(context, EMAIL);
  });

  async function submitForm(fields) {
    const options = { method: 'POST', body: new URLSearchParams(fields) };
    return (await fetch(`${getUrl()}/accountDeletion`, options)).text();
  }

  async function requestDeletionCode(email = EMAIL) {
    const [, challengeId] = (await submitForm({ email })).match(/name="challengeId" value="(.+?)"/);
    return { email, challengeId, code: getLastMailedCode(context) };
  }

  it('deletes the account for an address and a code typed with spaces', async () => {
    const fields = await requestDeletionCode(' Person@Example.test ');

    const html = await submitForm({ ...fields, code: fields.code.replace(/\d{4}/, '$& ') });

    expect(html).toContain('Your account is deleted');
    expect(await isAccountDeleted(context.database, uid)).toBe(true);
  });

  it('says in the mail what the code does', async () => {
    await requestDeletionCode();

    expect(context.mailer.sendMail.mock.lastCall[0].subject).toContain(
      'delete your Midpath account',
    );
  });

  it('keeps the account after a wrong code', async () => {
    const html = await submitForm({ ...(await requestDeletionCode()), code: '1' });

    expect(html).toContain('That code isn’t right');
    expect(await isAccountDeleted(context.database, uid)).toBe(false);
  });

  it('does not delete with a sign-in code', async () => {
    await submitForm(await createSignInClient(context, '192.0.2.1').requestCode());

    expect(await isAccountDeleted(context.database, uid)).toBe(false);
  });

  it('does not sign in with a deletion code', async () => {
    const request = createSignInClient(context, '192.0.2.1').verifyCode(
      await requestDeletionCode(),
    );

    expect(await getFailureReason(request)).toBe('expiredCode');
  });

  it('takes the first code after a double click on Send code', async () => {
    const { code } = await requestDeletionCode();
    expect(await submitForm({ email: EMAIL })).toContain(
      'Use one you already have, or start again in 1 minute',
    );

    await submitForm({ email: EMAIL, challengeId: '', code });

    expect(await isAccountDeleted(context.database, uid)).toBe(true);
  });

  it('reports an address without an account, and creates none', async () => {
    const html = await submitForm(await requestDeletionCode('other@example.test'));

    expect(html).toContain('Midpath has no account for other@example.test');
    expect(await findAccountUid(context, 'other@example.test')).toBeNull();
  });

  it('keeps an invalid address in its field as text', async () => {
    expect(await submitForm({ email: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('reports a mail that could not be sent', async () => {
    jest.spyOn(logger, 'error').mockImplementation();
    context.mailer.sendMail.mockRejectedValue(new Error('connection refused'));

    expect(await submitForm({ email: EMAIL })).toContain('We couldn’t send the email');
  });
});
