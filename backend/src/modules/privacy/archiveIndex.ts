import type { User } from '@afterglow/contract/accounts';
import type { MediaPurpose } from '@afterglow/contract/media';
import { colors } from '../../../../src/shared/theme';
import { html, type Html } from '../../pages';
import { INDEX_MESSAGES, type RecordFileName } from './archiveIndex.messages';

export interface RecordEntry {
  name: RecordFileName;
  path: string;
  recordCount: number;
}

export interface MediaEntry {
  path: string;
  purpose: MediaPurpose;
  createdAt: string;
  isMissing: boolean;
}

interface ArchiveContents {
  owner: User;
  createdAt: Date;
  records: RecordEntry[];
  media: MediaEntry[];
}

// Inline, because the page is opened from disk and must request nothing from a server.
const STYLE_ELEMENT: Html = {
  markup: `<style>
body { max-width: 640px; margin: 0 auto; padding: 24px; overflow-wrap: anywhere; background: ${colors.background}; color: ${colors.secondary}; font: 16px/1.55 system-ui, sans-serif; }
h1, h2 { color: ${colors.foreground}; line-height: 1.2; }
a { color: ${colors.accent}; }
ul { padding: 8px 20px; border-radius: 16px; background: ${colors.glass}; }
li { display: flex; justify-content: space-between; gap: 16px; padding: 8px 0; }
li span { flex: none; }
</style>`,
};

function renderSection(heading: string, description: string, items: Html[]): Html | false {
  return (
    items.length > 0 &&
    html`<h2>${heading}</h2>
      <p>${description}</p>
      <ul>
        ${items}
      </ul>`
  );
}

function renderLink(path: string, label: string, detail: string): Html {
  return html`<li><a href="${path}">${label}</a><span>${detail}</span></li>`;
}

/** Renders index.html in the owner's language and time zone. */
export function renderArchiveIndex({ owner, createdAt, records, media }: ArchiveContents): string {
  const { language, timeZone } = owner;
  const messages = INDEX_MESSAGES[language];
  const dateFormat = new Intl.DateTimeFormat(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });

  const recordItems = records.map(({ name, path, recordCount }) =>
    renderLink(path, messages.recordFiles[name], recordCount.toLocaleString(language)),
  );
  const mediaItems = media
    .filter(entry => !entry.isMissing)
    .map(entry =>
      renderLink(
        entry.path,
        messages.purposes[entry.purpose],
        dateFormat.format(new Date(entry.createdAt)),
      ),
    );
  const missingItems = media
    .filter(entry => entry.isMissing)
    .map(({ path }) => html`<li>${path}</li>`);

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${messages.title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <h1>${messages.title}</h1>
        <p><bdi>${owner.displayName ?? owner.email}</bdi> · ${dateFormat.format(createdAt)}</p>
        <p>${messages.introduction}</p>
        ${renderSection(messages.missingHeading, messages.missingDescription, missingItems)}
        ${renderSection(messages.recordsHeading, messages.recordsDescription, recordItems)}
        ${renderSection(messages.mediaHeading, messages.mediaDescription, mediaItems)}
      </body>
    </html>`.markup;
}
