import express, { Router } from 'express';
import { colors, fonts, gradients, LOGO_SVG } from '../../../src/shared/theme';
import { resolveRepositoryPath } from '../entryPoints';

const FONT_FACES = [fonts.body, fonts.bodyStrong, fonts.display]
  .map(
    name => `@font-face { font-family: ${name}; src: url(fonts/${name}.ttf); font-display: swap; }`,
  )
  .join('\n');

const STYLESHEET = `${FONT_FACES}
* { box-sizing: border-box; }
body {
  max-width: 640px; margin: 0 auto; padding: 24px; overflow-wrap: anywhere; color-scheme: dark;
  background: ${colors.background}; color: ${colors.secondary}; font: 16px/1.55 ${fonts.body}, sans-serif;
}
h1, h2, header { color: ${colors.foreground}; font: 30px/1.2 ${fonts.display}, sans-serif; letter-spacing: -0.02em; }
h1 { margin: 8px 0; }
h2 { margin: 32px 0 8px; font-size: 20px; }
a { color: ${colors.accent}; }
header { display: flex; align-items: center; gap: 8px; font-size: 22px; }
main { margin: 24px 0; }
footer { display: flex; flex-wrap: wrap; column-gap: 20px; font-size: 14px; }
footer a { padding: 11px 0; color: ${colors.muted}; }
label, .overline { display: block; color: ${colors.muted}; font: 12px/2 ${fonts.bodyStrong}, sans-serif; letter-spacing: 0.1em; text-transform: uppercase; }
input { width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid ${colors.outline}; border-radius: 12px; background: ${colors.glass}; color: ${colors.foreground}; font: inherit; }
.card { padding: 24px; border-radius: 24px; background: ${colors.glass}; }
.card img { display: block; width: 100%; max-height: 50vh; margin-bottom: 16px; border-radius: 16px; object-fit: cover; }
.card img.avatar { width: 96px; height: 96px; border-radius: 50%; }
.monogram {
  width: 96px; margin-bottom: 16px; border-radius: 28px; text-align: center; text-transform: uppercase;
  background: linear-gradient(135deg, ${gradients.brand.join(', ')}); color: ${colors.onAccent}; font: 44px/96px ${fonts.display}, sans-serif;
}
.user-text { white-space: pre-line; }
.error { color: ${colors.danger}; }
.button {
  display: block; width: 100%; margin-top: 20px; padding: 14px 24px; border: 0; border-radius: 999px; cursor: pointer;
  background: linear-gradient(135deg, ${gradients.accent.join(', ')}); color: ${colors.onAccent};
  font: 16px/1.5 ${fonts.bodyStrong}, sans-serif; text-align: center; text-decoration: none;
}
.button.danger { background: ${colors.dangerSoft}; color: ${colors.danger}; }`;

export function createPageAssetRouter(): Router {
  return Router()
    .get('/static/page.css', (_request, response) => void response.type('css').send(STYLESHEET))
    .get('/static/logo.svg', (_request, response) => void response.type('svg').send(LOGO_SVG))
    .use('/static/fonts', express.static(resolveRepositoryPath('assets/fonts'), { maxAge: '30d' }));
}
