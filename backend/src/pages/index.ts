export { createPageAssetRouter } from './assets';
export { html, type Html } from './html';
export { getPageLanguage, sendPage, type Page } from './layout';
