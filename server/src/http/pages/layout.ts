import { readFileSync } from 'node:fs';
import type { ApiError } from '@clinical-record/contract';
import { html, Markup } from './html.ts';

const asset = (name: string) =>
  readFileSync(new URL(name, import.meta.url), 'utf8');

const style = new Markup(`<style>${asset('style.css')}</style>`);
const mark = new Markup(asset('../../../../app/assets/mark.svg'));

export const page = (title: string, content: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Clinical Record Assistant</title>
        ${style}
      </head>
      <body>
        <header>
          <div aria-hidden="true">${mark}</div>
          <p>Clinical Record<br />Assistant</p>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          Patient data is encrypted, and never sold or shared for advertising.
        </footer>
      </body>
    </html>`.text;

/** What was typed into a form, and what was wrong with it. */
export interface Attempt {
  typed?: Record<string, unknown>;
  error?: Omit<ApiError, 'code'>;
}

export interface Field {
  name: string;
  label: string;
  autocomplete: string;
  type?: 'email' | 'password';
  keypad?: 'numeric';
  hint?: string;
}

export function field(described: Field, { typed, error }: Attempt) {
  const { name, label, autocomplete, type, keypad, hint } = described;
  const problem = error?.fields?.[name];
  // Secrets are never written back into a page.
  const secret = type === 'password' || name === 'code';
  const value = secret ? undefined : typed?.[name];
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type ?? 'text'}"
      inputmode="${keypad ?? (type === 'email' ? 'email' : 'text')}"
      autocomplete="${autocomplete}"
      spellcheck="false"
      value="${typeof value === 'string' ? value : ''}"
      aria-invalid="${String(Boolean(problem))}"
      aria-describedby="${name}-note"
      required
    />
    <p id="${name}-note" class="${problem ? 'note problem' : 'note'}">
      ${problem ?? hint}
    </p>`;
}

/** Posts back to the page's own address, query included. */
export const form = (action: string, { error }: Attempt, fields: Markup[]) =>
  html`<form method="post">
    ${error && html`<p role="alert">${error.fields ? 'Check the marked field below.' : error.message}</p>`}
    ${fields}
    <button>${action}</button>
  </form>`;
