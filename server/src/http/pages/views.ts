import { renderSVG } from 'uqr';
import { authenticatorUri } from '../../accounts/authenticator.ts';
import type { readLink } from '../../accounts/links.ts';
import { html, Markup } from './html.ts';
import { field, form, page, type Attempt, type Field } from './layout.ts';

export const MIN_PASSWORD = 12;
/** The web app starts signing in by itself at this address. */
export const ENTER_APP = '/?signin=1';

type Link = Awaited<ReturnType<typeof readLink>>;

const email: Field = {
  name: 'email',
  label: 'Email',
  type: 'email',
  autocomplete: 'username',
};
const password: Field = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autocomplete: 'current-password',
};
const newPassword: Field = {
  ...password,
  label: 'New password',
  autocomplete: 'new-password',
  hint: `At least ${MIN_PASSWORD} characters. A few unrelated words work well.`,
};
const code: Field = {
  name: 'code',
  label: 'Authenticator code',
  autocomplete: 'one-time-code',
  hint: 'The 6 digits from your authenticator app, or a recovery code.',
};

/** Tells a password manager whose password it is saving. */
const username = ({ member }: Link) =>
  html`<input hidden autocomplete="username" value="${member.email}" />`;

export const signInPage = (attempt: Attempt) =>
  page(
    'Sign in',
    html`${form('Sign in', attempt, [
        field(email, attempt),
        field(password, attempt),
        field(code, attempt),
      ])}
      <p class="aside">
        Forgotten your password, or new here? Your practice's admin can give you
        a link.
      </p>`,
  );

export const setupPage = (attempt: Attempt) =>
  page(
    'Set up your practice',
    html`<p>You will be its first admin, and can invite colleagues later.</p>
      ${form('Continue', attempt, [
        field(
          {
            name: 'name',
            label: 'Practice name',
            autocomplete: 'organization',
          },
          attempt,
        ),
        field(
          {
            name: 'adminName',
            label: 'Your name',
            autocomplete: 'name',
            hint: 'As it should appear on the notes you approve.',
          },
          attempt,
        ),
        field({ ...email, name: 'adminEmail', label: 'Your email' }, attempt),
      ])}`,
  );

function enrolment(secret: string, { member }: Link) {
  const uri = authenticatorUri(secret, member.email);
  return html`<h2>Add an authenticator</h2>
    <p>
      Scan this with an authenticator app, or
      <a href="${uri}">open one on this device</a>.
    </p>
    <div class="qr" role="img" aria-label="QR code for an authenticator app">
      ${new Markup(renderSVG(uri, { border: 3 }))}
    </div>
    <p>
      Or type this key:<br /><code>${secret.match(/.{4}/g)!.join(' ')}</code>
    </p>
    <input type="hidden" name="secret" value="${secret}" />`;
}

export const invitePage = (link: Link, secret: string, attempt: Attempt) =>
  page(
    `Join ${link.practice.name}`,
    html`<p>
        Welcome, ${link.member.displayName}. You will sign in as
        ${link.member.email}.
      </p>
      ${form('Create account', attempt, [
        username(link),
        field(newPassword, attempt),
        enrolment(secret, link),
        field(
          {
            ...code,
            keypad: 'numeric',
            hint: 'The 6 digits that it now shows.',
          },
          attempt,
        ),
      ])}`,
  );

export const recoveryPage = (codes: string[]) =>
  page(
    'Save your recovery codes',
    html`<p>
        If you lose your authenticator, each of these works once in its place.
        They will not be shown again.
      </p>
      <ul>
        ${codes.map((each) => html`<li><code>${each}</code></li>`)}
      </ul>
      <a class="button" href="${ENTER_APP}">I have saved them</a>`,
  );

export const resetPage = (link: Link, attempt: Attempt) =>
  page(
    'Choose a new password',
    html`<p>
        For ${link.member.email}. You will be signed out everywhere else.
      </p>
      ${form('Change password', attempt, [
        username(link),
        field(newPassword, attempt),
        field(code, attempt),
      ])}`,
  );

export const problemPage = (message: string) =>
  page(
    'That did not work',
    html`<p role="alert">${message}</p>
      <a class="button" href="/">Open the app</a>`,
  );
