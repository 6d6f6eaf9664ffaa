import type { Context } from 'hono';

import { isEmailAddress, normalizeEmailAddress } from '../../../domain/email-address';
import type { User } from '../../../domain/records';
import type { Dependencies } from '../dependencies';
import { limitBody, SMALL_BODY_BYTES } from '../http/body-limit';
import { getClientAddress } from '../http/client-address';
import type { AppEnv, Router } from '../http/router';
import { renderSignInCodeMail } from '../mail/sign-in-code-mail';
import { CodePage, EmailPage, signInErrors } from '../pages/sign-in-pages';
import { findUserByEmail } from '../users/queries';
import { createSignInRateLimiter } from './rate-limits';
import {
  CODE_LENGTH,
  createSignInRequest,
  findSignInRequest,
  redeemCode,
} from './sign-in-requests';

const REQUEST_ID_PARAMETER = 'request';

export interface SignInFlow {
  /** The path of the e-mail form. The code form is at `${path}/code`. */
  path: string;
  /** The sentence under the heading of the e-mail form. */
  introduction: string;
  /** Responds once `user` has entered the mailed code. The license is not yet checked. */
  completeSignIn(context: Context<AppEnv>, user: User): Promise<Response>;
}

/** Returns `path` with the current query, which carries the flow's own parameters. */
function getStepUrl(context: Context<AppEnv>, path: string, requestId?: string): string {
  const query = new URLSearchParams(context.req.query());
  query.delete(REQUEST_ID_PARAMETER);
  if (requestId) {
    query.set(REQUEST_ID_PARAMETER, requestId);
  }
  return query.size > 0 ? `${path}?${query}` : path;
}

async function readFormField(context: Context<AppEnv>, name: string): Promise<string> {
  return new URLSearchParams(await context.req.text()).get(name) ?? '';
}

/** Adds the two forms that prove ownership of an e-mail address. */
export function addEmailSignIn(router: Router, dependencies: Dependencies, flow: SignInFlow): void {
  const { config, database, mailer } = dependencies;
  const rateLimiter = createSignInRateLimiter(database, config.signInRateLimit);
  const codePath = `${flow.path}/code`;

  async function showEmailPage(
    context: Context<AppEnv>,
    status: 200 | 400 | 429 | 503,
    form: { email?: string; error?: string } = {},
  ): Promise<Response> {
    const action = getStepUrl(context, flow.path);
    return context.html(
      <EmailPage action={action} introduction={flow.introduction} {...form} />,
      status,
    );
  }

  async function showCodePage(
    context: Context<AppEnv>,
    status: 200 | 400,
    form: { email: string; code?: string; error?: string },
  ): Promise<Response> {
    return context.html(
      <CodePage emailPageUrl={getStepUrl(context, flow.path)} {...form} />,
      status,
    );
  }

  async function requestCode(context: Context<AppEnv>): Promise<Response> {
    const typedEmail = await readFormField(context, 'email');
    if (!isEmailAddress(typedEmail)) {
      return showEmailPage(context, 400, { email: typedEmail, error: signInErrors.invalidEmail });
    }
    const email = normalizeEmailAddress(typedEmail);
    const clientAddress = getClientAddress(context, config.trustedProxyCount);
    const waitSeconds = await rateLimiter.countRequest(clientAddress, email);
    if (waitSeconds !== null) {
      context.header('Retry-After', String(waitSeconds));
      return showEmailPage(context, 429, { email, error: signInErrors.rateLimited(waitSeconds) });
    }

    // SMTP is checked for every address and the mail is not awaited, so that neither the reply
    // nor its timing reveals whether the address has an account.
    if (!(await mailer.checkConnection())) {
      return showEmailPage(context, 503, { email, error: signInErrors.mailUnavailable });
    }
    const { requestId, code } = await createSignInRequest(database, email);
    if (await findUserByEmail(database, email)) {
      void mailer.sendMail(renderSignInCodeMail(email, code));
    }
    return context.redirect(getStepUrl(context, codePath, requestId), 303);
  }

  async function submitCode(
    context: Context<AppEnv>,
    requestId: string,
    email: string,
  ): Promise<Response> {
    const typedCode = await readFormField(context, 'code');
    const code = typedCode.normalize('NFKC').replace(/\D/g, '');
    if (code.length !== CODE_LENGTH) {
      return showCodePage(context, 400, { email, code: typedCode, error: signInErrors.codeLength });
    }
    const result = await redeemCode(database, requestId, code);
    if (result === 'incorrect') {
      return showCodePage(context, 400, { email, code, error: signInErrors.incorrectCode });
    }
    const user = result === 'accepted' ? await findUserByEmail(database, email) : null;
    if (!user) {
      return showEmailPage(context, 400, { email, error: signInErrors.expiredCode });
    }
    await rateLimiter.resetEmail(email);
    return flow.completeSignIn(context, user);
  }

  router.get(flow.path, (context) => showEmailPage(context, 200));
  router.post(flow.path, limitBody(SMALL_BODY_BYTES), requestCode);
  router.on(['GET', 'POST'], codePath, limitBody(SMALL_BODY_BYTES), async (context) => {
    const requestId = context.req.query(REQUEST_ID_PARAMETER) ?? '';
    const request = await findSignInRequest(database, requestId);
    if (!request?.isOpen) {
      return showEmailPage(context, 400, {
        email: request?.email,
        error: signInErrors.expiredCode,
      });
    }
    return context.req.method === 'POST'
      ? submitCode(context, requestId, request.email)
      : showCodePage(context, 200, { email: request.email });
  });
}
