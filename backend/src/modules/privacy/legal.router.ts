import type { Language } from '@afterglow/contract/core';
import {
  getLegalDocument,
  LEGAL_DOCUMENT_NAMES,
  type LegalDocument,
  type LegalSection,
} from '@afterglow/contract/legal';
import { Router } from 'express';
import type { ServerContext } from '../../context';
import { getPageLanguage, html, sendPage, type Html } from '../../pages';

const UPDATED_ON_LABELS: Record<Language, string> = { en: 'Last updated', fr: 'Mise à jour le' };

function renderSection({ heading, paragraphs, items }: LegalSection): Html {
  const listItems = items?.map(item => html`<li>${item}</li>`);
  return html`<h2>${heading}</h2>
    ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
    ${
      listItems &&
      html`<ul>
        ${listItems}
      </ul>`
    }`;
}

function renderDocument(document: LegalDocument, language: Language): Html {
  const updatedOn = new Date(document.updatedOn).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return html`<span class="overline">${UPDATED_ON_LABELS[language]} ${updatedOn}</span>
    <h1>${document.title}</h1>
    <p>${document.summary}</p>
    ${document.sections.map(renderSection)}`;
}

export function createLegalRouter({ settings }: ServerContext): Router {
  const { OPERATOR_NAME: name, OPERATOR_EMAIL: contactEmail } = settings;
  const contact = html`<p class="card">
    ${name}<br /><a href="mailto:${contactEmail}">${contactEmail}</a>
  </p>`;

  const router = Router();
  for (const documentName of LEGAL_DOCUMENT_NAMES) {
    router.get(`/${documentName}`, (request, response) => {
      const language = getPageLanguage(request);
      const document = getLegalDocument(documentName, language, { name, contactEmail });
      const content = html`${renderDocument(document, language)}${contact}`;
      sendPage(response, { language, title: document.title, content });
    });
  }
  return router;
}
