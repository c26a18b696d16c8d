const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

/** HTML that is safe to insert as it is. */
class Markup {
  constructor(html) {
    this.html = html;
  }
}

function toHtml(value) {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(toHtml).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"]/g, (character) => HTML_ENTITIES[character]);
}

/**
 * A template tag that escapes every interpolated value except other markup, so users' text always stays text.
 * Arrays are concatenated; null, undefined and false render nothing. Attribute values must use double quotes.
 */
export function markup(strings, ...values) {
  return new Markup(values.reduce((html, value, index) => html + toHtml(value) + strings[index + 1], strings[0]));
}

/** Returns text as a CSS string literal. Every character is a hexadecimal escape, so none can end the string. */
export function toCssString(text) {
  return markup`"${Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)}`)}"`;
}
