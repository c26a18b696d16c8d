import { markup } from "./markup";

// Widths are relative, because iOS and Android lay a Letter page out at different widths in CSS pixels.
export const STYLE_SHEET = markup`
  @page {
    size: letter;
    margin: 0.5in 0.5in 0.65in;
    font: 10px Roboto, "Noto Sans", sans-serif;
    color: #4A5568;
    @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 12px/1.4 -apple-system, Roboto, "Noto Sans", sans-serif;
    color: #1A202C;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  b, h1, h2, h3, th { font-weight: 600; }

  .banner { display: flex; align-items: center; overflow: hidden; border-radius: 12px; background: #14284B; color: #B9CBE6; }
  .banner div { flex: 1; padding: 14px 0 14px 22px; }
  .banner svg { width: 260px; height: 104px; align-self: flex-end; overflow: visible; }
  .banner-title { color: #F6AD55; font-size: 11px; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
  h1 { margin: 1px 0 3px; color: #FFFFFF; font-size: 24px; line-height: 1.2; }
  h2 { margin: 22px 0 8px; color: #14284B; font-size: 17px; break-after: avoid; }
  h2 small { margin-left: 6px; color: #4A5568; font-size: 12px; font-weight: 400; }

  .introduction { margin: 12px 0; color: #4A5568; }
  .note { color: #4A5568; font-size: 10.5px; white-space: pre-wrap; }
  .text { white-space: pre-wrap; }
  .empty { padding: 12px; border-radius: 8px; background: #F7FAFC; color: #4A5568; }
  .chip { display: inline-block; padding: 1px 7px; border-radius: 5px; font-size: 10.5px; font-weight: 600; }
  .neutral { background: #EDF2F7; color: #4A5568; }
  .success { background: #E6F7EC; color: #276749; }
  .warning { background: #FEF3D7; color: #8A4B0F; }
  .error { background: #FFF0F0; color: #C53030; }

  dl { display: flex; flex-wrap: wrap; margin-top: 14px; padding: 8px 10px; border: 1px solid #E2E8F0; border-radius: 12px; }
  dl div { width: 33.3%; padding: 5px 12px; }
  dt { color: #4A5568; font-size: 10.5px; }
  dd { font-weight: 600; }

  .table-heading { break-after: avoid; }
  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  tr, section { break-inside: avoid; }
  th, td { padding: 5px 10px; text-align: left; vertical-align: top; }
  th { background: #EBF4FF; color: #2B6CB0; font-size: 11px; }
  th:first-child { border-radius: 6px 0 0 6px; }
  th:last-child { border-radius: 0 6px 6px 0; }
  td { border-bottom: 1px solid #E2E8F0; }
  td p + p { margin-top: 3px; }
  .group-header { display: none; }
  /* Matches iOS only, where the printer adapter sets the margins and WebKit keeps only blocks unbroken. */
  @supports (-webkit-touch-callout: none) {
    @page { margin: 0; }
    thead, .table-heading { display: none; }
    .group-header td { padding: 0; border: 0; }
    table, tbody { display: block; }
    tbody { break-inside: avoid; }
    tr, .group-header { display: flex; }
  }

  .cutouts { margin-top: 8px; font-size: 0; }
  .cutout { display: inline-block; width: 50%; padding: 4px; font-size: 11px; vertical-align: top; break-inside: avoid; }
  .cutout.wide { display: block; width: 100%; }
  .cutout.wide:first-child { break-inside: auto; }
  .cutout article { position: relative; padding: 11px 13px; border: 1px dashed #718096; }
  .cutout h3 { margin-bottom: 4px; color: #14284B; font-size: 13px; }
  .cutout .note { font-size: 10px; }
  .cutout-row { display: flex; justify-content: space-between; gap: 10px; }
  .cutout-row > :last-child { flex-shrink: 0; max-width: 65%; text-align: right; }
  .cutout-summary { margin-top: 6px; padding: 3px 7px; border-radius: 5px; background: #EBF4FF; color: #14284B; }
  .signature { display: flex; align-items: flex-end; height: 45px; margin: 3px 0; padding-bottom: 3px; border-bottom: 1px solid #1A202C; }
  .signature span { margin-left: auto; }
  .signature img { max-width: 65%; max-height: 40px; }
  .void-mark {
    position: absolute;
    top: 50%;
    left: 50%;
    padding: 0 16px;
    border: 4px solid;
    border-radius: 10px;
    color: #C53030;
    font-size: 52px;
    font-weight: 700;
    opacity: 0.4;
    white-space: nowrap;
    transform: translate(-50%, -50%) rotate(-14deg);
  }
`;
