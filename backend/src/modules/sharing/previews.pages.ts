import type { Language } from '@afterglow/contract/core';
import { truncateText } from '@afterglow/contract/text';
import type { ServerContext } from '../../context';
import { html, type Html, type Page } from '../../pages';
import { buildMediaUrl } from '../media';
import type { Preview } from './previews.queries';

const MAX_DESCRIPTION_CHARACTERS = 280;

const ENGLISH_LABELS = {
  post: 'Post',
  reel: 'Reel',
  story: 'Story',
  voice: 'Voice note',
  profile: 'Profile',
  hub: 'Hub',
  scheduled: 'Upcoming live',
  live: 'Live now',
  member: 'member',
  members: 'members',
  open: 'Open in Afterglow',
  install: 'Don’t have the app?',
  unavailableTitle: 'Nothing to show here',
  unavailableMessage:
    'This may be private, or no longer exist. If it was shared with you, open it in the app.',
};

const LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  fr: {
    post: 'Publication',
    reel: 'Reel',
    story: 'Story',
    voice: 'Note vocale',
    profile: 'Profil',
    hub: 'Hub',
    scheduled: 'Live à venir',
    live: 'En direct',
    member: 'membre',
    members: 'membres',
    open: 'Ouvrir dans Afterglow',
    install: 'Vous n’avez pas l’appli ?',
    unavailableTitle: 'Rien à afficher ici',
    unavailableMessage:
      'Ce contenu est peut-être privé ou n’existe plus. S’il vous a été partagé, ouvrez-le dans l’appli.',
  },
};

function renderAppLinks({ settings }: ServerContext, language: Language, appUrl: string): Html {
  const storeUrls = {
    'App Store': settings.IOS_STORE_URL,
    'Google Play': settings.ANDROID_STORE_URL,
  };
  const storeLinks = Object.entries(storeUrls)
    .filter(([, url]) => url)
    .map(([storeName, url]) => html` <a href="${url}">${storeName}</a>`);
  return html`<a class="button" href="${appUrl}">${LABELS[language].open}</a>
    ${storeLinks.length > 0 && html`<p>${LABELS[language].install}${storeLinks}</p>`}`;
}

function formatMemberCount(language: Language, memberCount: number): string {
  const { member, members } = LABELS[language];
  return `${memberCount.toLocaleString(language)} ${memberCount === 1 ? member : members}`;
}

function renderMonogram(title: string): Html {
  const initial = title.match(/[\p{L}\p{N}]/u)?.[0];
  return html`<div class="monogram" aria-hidden="true">${initial}</div>`;
}

export function buildPreviewPage(
  context: ServerContext,
  language: Language,
  appUrl: string,
  preview: Preview,
): Page {
  const { kind, title, subtitle, imageMediaId, avatarMediaId, memberCount } = preview;
  const description = truncateText(preview.description ?? '', MAX_DESCRIPTION_CHARACTERS);
  const mediaId = imageMediaId ?? avatarMediaId;
  const imageUrl = mediaId && buildMediaUrl(context, mediaId, 'image');
  return {
    language,
    title,
    head: html`<meta name="robots" content="noindex" />
      <meta property="og:site_name" content="Afterglow" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${description || LABELS[language][kind]}" />
      ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}`,
    content: html`<article class="card">
      ${imageUrl ? html`<img src="${imageUrl}" alt="" class="${!imageMediaId && 'avatar'}" />` : renderMonogram(title)}
      <div class="overline">${LABELS[language][kind]}</div>
      <h1 dir="auto">${title}</h1>
      <div>${memberCount ? formatMemberCount(language, memberCount) : subtitle}</div>
      <p class="user-text" dir="auto">${description}</p>
      ${renderAppLinks(context, language, appUrl)}
    </article>`,
  };
}

/** The same page for private and for missing content, so that it reveals neither. */
export function buildUnavailablePage(
  context: ServerContext,
  language: Language,
  appUrl: string,
): Page {
  const { unavailableTitle, unavailableMessage } = LABELS[language];
  return {
    language,
    title: unavailableTitle,
    content: html`<article class="card">
      <h1>${unavailableTitle}</h1>
      <p>${unavailableMessage}</p>
      ${renderAppLinks(context, language, appUrl)}
    </article>`,
  };
}
