import type { ErrorCode } from '@afterglow/contract';
import type { Language } from '@afterglow/contract/core';
import { html, type Html, type Page } from '../../pages';
import { DELETION_MESSAGES } from './deletion.messages';

export const EMAIL_FORM_PATH = '/delete-account';
export const CODE_FORM_PATH = '/delete-account/confirm';

export interface FormState {
  email?: string;
  errorCode?: ErrorCode;
}

function renderError(language: Language, errorCode: ErrorCode | undefined): Html | undefined {
  const { errors } = DELETION_MESSAGES[language];
  const messagesByCode: Partial<Record<ErrorCode, string>> = errors;
  return (
    errorCode &&
    html`<p class="error" role="alert">${messagesByCode[errorCode] ?? errors.internal_error}</p>`
  );
}

export function buildEmailPage(language: Language, { email, errorCode }: FormState): Page {
  const messages = DELETION_MESSAGES[language];
  const content = html`<h1>${messages.title}</h1>
    <p>${messages.consequences}</p>
    <form class="card" method="post" action="${EMAIL_FORM_PATH}">
      <label for="email">${messages.emailLabel}</label>
      <input
        id="email"
        name="email"
        value="${email}"
        inputmode="email"
        autocomplete="email"
        autocapitalize="none"
        required
      />
      ${renderError(language, errorCode)}
      <button class="button">${messages.sendCode}</button>
    </form>
    <p><a href="/privacy">${messages.retentionLink}</a></p>`;
  return { language, title: messages.title, content };
}

export function buildCodePage(language: Language, { email, errorCode }: FormState): Page {
  const messages = DELETION_MESSAGES[language];
  const content = html`<h1>${messages.title}</h1>
    <p>${messages.codeSentTo} ${email}. ${messages.codeLifetime}</p>
    <form class="card" method="post" action="${CODE_FORM_PATH}">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">${messages.codeLabel}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
      />
      ${renderError(language, errorCode)}
      <button class="button danger">${messages.confirm}</button>
    </form>
    <p><a href="${EMAIL_FORM_PATH}">${messages.startOver}</a></p>`;
  return { language, title: messages.title, content };
}

export function buildResultPage(language: Language, result: 'deleted' | 'noAccount'): Page {
  const { title, description } = DELETION_MESSAGES[language][result];
  const content = html`<div class="card">
    <h1>${title}</h1>
    <p>${description}</p>
  </div>`;
  return { language, title, content };
}
