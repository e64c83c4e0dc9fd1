import { DISCLAIMER } from '../../wording/diagnosis';
import { formatDateTime } from '../../wording/format';
import { METHODS } from '../../wording/methods';
import { markup } from './markup';
import { renderStyles } from './styles';

// A second guard besides escaping: the page can neither load anything nor run a script.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

// Shrinks as a page fills.
const SPACER = markup`<div class="spacer"></div>`;

/**
 * Renders the user's `text`. `maxLineCount` holds the longest text that can be stored in
 * Japanese or emoji; it cuts only a run of unusually wide characters, with an ellipsis.
 */
export function renderUserText(text, maxLineCount) {
  return markup`<span class="user clamped" style="-webkit-line-clamp: ${maxLineCount}">${text}</span>`;
}

export function renderSection(title, content) {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

/** Renders the entries of METHODS that `methodIds` name, as small print. */
export function renderMethods(methodIds) {
  const entries = methodIds.map((id) => METHODS[id]);
  return markup`<section class="methods print">
    ${entries.map(({ title, text }) => markup`<p><b>${title}.</b> ${text}</p>`)}
  </section>`;
}

/**
 * Returns a self-contained HTML document of fixed A4 `pages`. A page is `{ sections, smallPrint,
 * isDense }`; its `smallPrint` stands at the bottom. `subject` heads each page after the first.
 */
export function renderDocument({ title, subject, pages, createdAtMs, fonts }) {
  const renderPage = (
    { sections, smallPrint, isDense },
    index,
  ) => markup`<article class="page ${isDense && 'dense'}">
    <header>
      <span class="brand">Hushgrade</span>
      <span class="fill subject">${index > 0 && subject}</span>
      <span>${title} · made ${formatDateTime(createdAtMs)}</span>
    </header>
    ${SPACER}
    ${sections.filter(Boolean).map((section) => [section, SPACER])}
    <div class="closing">
      ${smallPrint}
      <footer class="print">
        <b>${DISCLAIMER}</b><span class="nowrap">${index + 1} / ${pages.length}</span>
      </footer>
    </div>
  </article>`;

  return markup`<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${title}</title>
<style>${renderStyles(fonts)}</style>
</head>
<body>${pages.map(renderPage)}</body>
</html>`.text;
}
