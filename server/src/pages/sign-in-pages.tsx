import type { JSX } from 'hono/jsx/jsx-runtime';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../auth/sign-in-requests';
import { NarrowPage } from './layout';

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

function formatWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60
    ? relativeTimeFormat.format(minutes, 'minute')
    : relativeTimeFormat.format(Math.ceil(minutes / 60), 'hour');
}

export const signInErrors = {
  invalidLink: 'This sign-in link is not valid. Open the Workface app and tap Sign in again.',
  invalidEmail: 'Enter an e-mail address, like name@example.com.',
  rateLimited: (waitSeconds: number): string =>
    `Too many codes were requested. Try again ${formatWait(waitSeconds)}.`,
  mailUnavailable: 'The server cannot send e-mail right now. Try again in a few minutes.',
  codeLength: `Enter the ${CODE_LENGTH} digits from the e-mail.`,
  incorrectCode: 'That code is not right. Check the newest message and try again.',
  expiredCode: 'That code no longer works. Send a new one.',
  plannerOnly: 'Your account is not a planner’s. Use the Workface app to see your activities.',
};

type FieldProps = JSX.IntrinsicElements['input'] & { name: string; label: string; error?: string };

function Field({ name, label, error, ...inputProps }: FieldProps): JSX.Element {
  const errorId = `${name}-error`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        id={name}
        name={name}
        required
        autofocus
        aria-invalid={error ? 'true' : undefined}
        aria-describedby={error ? errorId : undefined}
        {...inputProps}
      />
      {error && (
        <p id={errorId} class="field-error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}

interface EmailPageProps {
  action: string;
  introduction: string;
  email?: string;
  error?: string;
}

export function EmailPage({ action, introduction, email, error }: EmailPageProps): JSX.Element {
  return (
    <NarrowPage title="Sign in" lead={introduction}>
      <form method="post" action={action} novalidate>
        <Field
          name="email"
          label="E-mail address"
          type="email"
          autocomplete="email"
          autocapitalize="none"
          spellcheck={false}
          value={email}
          error={error}
        />
        <button class="button">Send code</button>
      </form>
    </NarrowPage>
  );
}

interface CodePageProps {
  emailPageUrl: string;
  email: string;
  code?: string;
  error?: string;
}

export function CodePage({ emailPageUrl, email, code, error }: CodePageProps): JSX.Element {
  const lead = (
    <>
      If <strong>{email}</strong> has an account, a code is on its way. It works for{' '}
      {CODE_LIFETIME_MINUTES} minutes.
    </>
  );
  return (
    <NarrowPage title="Check your e-mail" lead={lead}>
      <form method="post" novalidate>
        <Field
          name="code"
          label="Sign-in code"
          class="code-input"
          inputmode="numeric"
          autocomplete="one-time-code"
          value={code}
          error={error}
        />
        <button class="button">Sign in</button>
      </form>
      <form method="post" action={emailPageUrl}>
        <input type="hidden" name="email" value={email} />
        <button class="button secondary">Send again</button>
      </form>
      <a class="text-link" href={emailPageUrl}>
        Use another address
      </a>
    </NarrowPage>
  );
}
