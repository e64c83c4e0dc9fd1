const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except another `markup` result, so the user's text
 * cannot become an element. Arrays are joined; null, undefined and false are left out.
 */
export function markup(strings, ...values) {
  return new Markup(
    strings.reduce((text, string, index) => text + serializeValue(values[index - 1]) + string),
  );
}
