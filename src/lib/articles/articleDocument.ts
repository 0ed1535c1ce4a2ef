import escapeHtml from 'escape-html';

import type { Palette } from '../theme';
import type { Article } from './articles';

interface DocumentOptions {
  colors: Palette;
  fontScale: number;
  /** The line above the title, such as "Tips · 3 min read". */
  eyebrow: string;
}

const BASE_FONT_SIZE = 17;
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function buildStyleSheet({ colors, fontScale }: DocumentOptions): string {
  return `
    html { background: ${colors.background}; color: ${colors.text}; -webkit-text-size-adjust: none; }
    body { max-width: 608px; margin: 0 auto; padding: 16px 20px 64px; overflow-wrap: break-word;
      font: ${BASE_FONT_SIZE * fontScale}px/1.6 -apple-system, Roboto, system-ui, sans-serif; }
    h1 { margin: 0.2em 0 0.4em; font-size: min(1.7em, 11vw); line-height: 1.15; font-weight: 800; }
    h2, h3 { margin: 1.6em 0 0.4em; font-size: 1.2em; line-height: 1.3; }
    header { padding-bottom: 1em; border-bottom: 1px solid ${colors.border}; }
    .eyebrow { margin: 1.4em 0 0; color: ${colors.accentText}; font-size: 0.76em; font-weight: 700;
      letter-spacing: 0.06em; text-transform: uppercase; }
    .summary { margin: 0; color: ${colors.textSecondary}; font-size: 1.06em; line-height: 1.45; }
    img { display: block; width: 100%; height: auto; border-radius: 18px; }
    a { color: ${colors.accentText}; }
    ul, ol { padding-left: 1.3em; }
    li { margin: 0.45em 0; padding-left: 0.2em; }
    li::marker { color: ${colors.accentText}; font-weight: 700; }
    blockquote { margin: 1.2em 0; padding: 1px 1em; border-radius: 14px; background: ${colors.accentTint}; }
    pre { white-space: pre-wrap; }
    .table-scroller { overflow-x: auto; }
    table { width: 100%; border-collapse: collapse; font-size: 0.85em; line-height: 1.35; }
    th, td { padding: 0.65em 0.6em 0.65em 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
    th { border-color: ${colors.borderStrong}; color: ${colors.textSecondary}; }`;
}

/** A table that is wider than the screen scrolls sideways, so that it splits no word. */
function wrapTables(bodyHtml: string): string {
  return bodyHtml
    .replaceAll('<table>', '<div class="table-scroller" tabindex="0"><table>')
    .replaceAll('</table>', '</table></div>');
}

/** A self-contained page. Its policy allows no script and no network request. */
export function buildArticleDocument(article: Article, options: DocumentOptions): string {
  const title = escapeHtml(article.title);
  return `<!doctype html><html lang="en"><head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${title}</title>
    <style>${buildStyleSheet(options)}</style>
    </head><body><header>
    ${article.coverUrl ? `<img src="${escapeHtml(article.coverUrl)}" alt="">` : ''}
    <p class="eyebrow">${escapeHtml(options.eyebrow)}</p>
    <h1>${title}</h1>
    <p class="summary">${escapeHtml(article.summary)}</p>
    </header><main>${wrapTables(article.bodyHtml)}</main></body></html>`;
}
