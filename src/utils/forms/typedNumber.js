const LEVEL_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:dB\s?(?:A|\(A\))?)?$/i;

/**
 * Returns the level in typed `text`, or null unless it is exactly one unsigned number. A decimal
 * comma, full-width characters and the units "dB", "dBA" and "dB(A)" are accepted.
 */
export function parseTypedLevelDb(text) {
  const match = LEVEL_PATTERN.exec(text.normalize('NFKC').trim());
  return match ? Number(match[1].replace(',', '.')) : null;
}
