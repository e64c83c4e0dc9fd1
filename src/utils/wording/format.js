import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const MINUS_SIGN = '−';

/** Formats a number with a typographic minus sign, and never as "-0". */
export function formatNumber(value, fractionDigits = 0) {
  const text = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(text) !== 0 ? `${MINUS_SIGN}${text}` : text;
}

export function formatDb(levelDb, fractionDigits = 0) {
  return `${formatNumber(levelDb, fractionDigits)} dB`;
}

/** Formats a difference such as "+3 dB", "−4.5 dB" or "0 dB", without a trailing ".0". */
export function formatSignedDb(differenceDb, fractionDigits = 1) {
  const text = formatNumber(differenceDb, fractionDigits).replace(/\.0+$/, '');
  return `${differenceDb > 0 && text !== '0' ? '+' : ''}${text} dB`;
}

/** Formats an octave centre for an axis, such as "500" or "2k". */
export function formatFrequency(frequencyHz) {
  return frequencyHz >= 1000 ? `${frequencyHz / 1000}k` : String(frequencyHz);
}

/** Formats a count such as "1 diagnosis" or "3 diagnoses". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins items such as "a, b and c". */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Formats a timestamp as "9 Jan", with its year unless that is the year of `nowMs`. */
export function formatShortDate(timestamp, nowMs) {
  return isSameYear(timestamp, nowMs) ? format(timestamp, 'd MMM') : formatDate(timestamp);
}

export function formatDate(timestamp) {
  return format(timestamp, 'd MMM yyyy');
}

export function formatTime(timestamp) {
  return format(timestamp, 'HH:mm');
}

export function formatDateTime(timestamp) {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Formats a duration such as "0:07" or "1:02:03". */
export function formatDuration(durationSec) {
  const wholeSec = Math.floor(durationSec);
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const padNumber = (value) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes}:${padNumber(wholeSec % 60)}`;
}

/** Formats an hour such as "06:00". */
export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}
