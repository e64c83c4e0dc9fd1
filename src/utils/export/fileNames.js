import { format } from 'date-fns/format';

// 40 code points of 4 bytes leave room within the file systems' limit of 255 bytes.
const MAX_SUBJECT_LENGTH = 40;

// Control characters, and the characters that a file system or a URI reserves.
const RESERVED_CHARACTERS = /[\s\u0000-\u001f\u007f\\/:*?"<>|#%[\]^`{}]+/g;

/** Returns a name such as "Hushgrade backup 2027-01-09.json". `subject` may be the user's text. */
export function createFileName({ subject, epochMs, extension }) {
  const safeSubject = [...subject.replace(RESERVED_CHARACTERS, ' ').trim()]
    .slice(0, MAX_SUBJECT_LENGTH)
    .join('');
  const parts = ['Hushgrade', safeSubject.trim(), format(epochMs, 'yyyy-MM-dd')];
  return `${parts.filter(Boolean).join(' ')}.${extension}`;
}
