import { formatDate } from "../dates";
import { joinDetails } from "../text";
import { markup, toCssString } from "./markup";
import { STYLE_SHEET } from "./styleSheet";

const BANNER_ARTWORK = markup`
  <svg viewBox="0 0 260 104" aria-hidden="true">
    <g fill="#24589A"><circle cx="178" cy="112" r="132" opacity=".25"/><circle cx="178" cy="112" r="96" opacity=".45"/>
      <circle cx="178" cy="112" r="62"/></g>
    <circle cx="178" cy="112" r="32" fill="#F6AD55"/>
    <g transform="translate(132 26) rotate(-9) scale(.85)" fill="#fff">
      <path d="M2 1h6l11 15 22-2 4-5h19l8 8 15 1q6 1 6 5t-6 6q-14 3-30 2L7 23z"/>
      <path d="M39 8q16-5 28-1 2 3-2 3H40zM0 20q10-2 20 0-10 3-20 0z"/>
      <path d="M94 10q2 13 0 26-2-13 0-26zM92 20l7 3-7 3zM55 30h3l-1 7h-2zM81 29h2l1 8h-2z"/>
      <ellipse cx="55" cy="38" rx="6" ry="3"/><ellipse cx="82" cy="38" rx="5" ry="2.8"/>
      <path d="M47 12h8v6H43zM57 12h6l6 6H57z" fill="#24589A"/>
    </g>
  </svg>`;

/** Returns a complete HTML document: a banner that names personName and title, then content. */
export function renderDocument({ title, personName, details, today, content }) {
  const fullTitle = joinDetails(personName, title);
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="format-detection" content="telephone=no">
        <title>${fullTitle}</title>
        <style>${STYLE_SHEET} @page { @bottom-left { content: ${toCssString(fullTitle)}; } }</style>
      </head>
      <body>
        <header class="banner">
          <div>
            <p class="banner-title">${title}</p>
            <h1>${personName}</h1>
            <p>${joinDetails(details, `Printed ${formatDate(today)}`)}</p>
          </div>
          ${BANNER_ARTWORK}
        </header>
        ${content}
      </body>
    </html>`.html;
}

export function renderHeading(title, detail) {
  return markup`<h2>${title} ${detail && markup`<small>${detail}</small>`}</h2>`;
}

/** tone is "neutral", "success", "warning" or "error". */
export function renderChip({ label, tone }) {
  return markup`<span class="chip ${tone}">${label}</span>`;
}

/** Renders text on its own lines in small type, with its line breaks; renders nothing for empty text. */
export function renderNote(text) {
  return text && markup`<p class="note">${text}</p>`;
}
