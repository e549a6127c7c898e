import { escapeHtml } from '@midpath/core';
import { PAGE_STYLES } from './pageStyles';

const BRAND_MARK = `<svg aria-hidden="true" width="42" viewBox="-1 -1 98 66" fill="none" stroke="currentColor" stroke-width="3.5">
<circle cx="32" cy="32" r="30"/><circle cx="64" cy="32" r="30"/>
<path d="M48 6.62a30 30 0 0 1 0 50.76a30 30 0 0 1 0-50.76z" fill="var(--accent)"/></svg>`;

/** Returns HTML that shows `text` literally, in an element or a double-quoted attribute. */
export function escapeText(text: string): string {
  return escapeHtml(text).replace(/"/g, '&quot;');
}

/** `title` and `summary` are plain text. As in the app, the title's last word is in the serif. */
export function renderPage(
  { title, summary }: { title: string; summary: string },
  contentHtml = '',
): string {
  const titleHtml = escapeText(title);
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titleHtml} · Midpath</title><style>${PAGE_STYLES}</style>
<main><header><div>${BRAND_MARK}Midpath</div>
<h1>${titleHtml.replace(/\S+$/, '<em>$&</em>')}</h1><p>${escapeText(summary)}</p></header>
${contentHtml}</main></html>`;
}

/** Returns one card. Each heading and body is plain text. */
export function renderCard(...items: { heading: string; body: string }[]): string {
  const itemsHtml = items.map(
    ({ heading, body }) => `<div><h2>${escapeText(heading)}</h2><p>${escapeText(body)}</p></div>`,
  );
  return `<section>${itemsHtml.join('')}</section>`;
}

export function renderError(message?: string): string {
  return message ? `<p role="alert">${escapeText(message)}</p>` : '';
}
