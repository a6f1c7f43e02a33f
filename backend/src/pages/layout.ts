import { LANGUAGES, languageSchema, type Language } from '@afterglow/contract/core';
import type { Request, Response } from 'express';
import { html, type Html } from './html';

const FOOTER_LABELS: Record<Language, Record<string, string>> = {
  en: {
    '/terms': 'Terms',
    '/privacy': 'Privacy',
    '/safety': 'Safety',
    '/delete-account': 'Delete an account',
  },
  fr: {
    '/terms': 'Conditions',
    '/privacy': 'Confidentialité',
    '/safety': 'Sécurité',
    '/delete-account': 'Supprimer un compte',
  },
};

export interface Page {
  language: Language;
  title: string;
  /** Extra elements for `<head>`. */
  head?: Html;
  content: Html;
}

export function getPageLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES));
}

export function sendPage(response: Response, { language, title, head, content }: Page): void {
  const footerLinks = Object.entries(FOOTER_LABELS[language]).map(
    ([path, label]) => html`<a href="${path}">${label}</a>`,
  );
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Afterglow</title>
        <link rel="icon" href="/static/logo.svg" />
        <link rel="stylesheet" href="/static/page.css" />
        ${head}
      </head>
      <body>
        <header><img src="/static/logo.svg" alt="" width="32" height="32" />Afterglow</header>
        <main>${content}</main>
        <footer>${footerLinks}</footer>
      </body>
    </html>`;
  // A cached preview would outlive a post that was deleted or made private.
  response.set('Cache-Control', 'no-store').type('html').send(page.markup);
}
