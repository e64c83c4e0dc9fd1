import { formatCount, formatDateTime, formatHour, formatList } from './format';

const MAX_NAMED_PROPERTY_COUNT = 3;

const REFUSALS = {
  tooLarge: {
    title: 'This file is too large',
    message: 'It is over 5 MB, and a Hushgrade backup is always smaller.',
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'It was cut short or damaged on the way. Copy the backup to this phone again.',
  },
  foreign: {
    title: 'This is not a Hushgrade backup',
    message: 'Choose a file whose name starts with “Hushgrade backup”.',
  },
  newerVersion: {
    title: 'This backup is from a newer version',
    message: 'Update Hushgrade on this phone, then try again.',
  },
  corrupt: {
    title: 'This backup is damaged',
    message: 'Some of its records were altered or are missing. Try another backup.',
  },
  storageFull: {
    title: 'There is no room for this backup',
    message: 'Hushgrade’s storage would overfill. Delete properties you no longer need first.',
  },
};

const READ_FAILURE = {
  title: 'Could not open this file',
  message: 'Check that it is a Hushgrade backup, save it to this phone and try again.',
};

// Readings, knocks and hotspots are parts of these, and are not listed.
const COLLECTION_LABELS = {
  properties: 'Properties',
  diagnoses: 'Diagnoses',
  soundMaps: 'Sound maps',
  levelDifferenceTests: 'Wall tests',
  verifications: 'Verifications',
};

/** Returns the `title` and `message` of an `error` from pickBackup. */
export function describeRefusal(error) {
  const { title, message } = REFUSALS[error.code] ?? READ_FAILURE;
  return { title, message: `${message} Nothing has been changed.` };
}

/** Returns what a result of mergeBackup adds, as `{ title, valueText }`. */
export function listAdditions({ addedCounts, restoredHours }) {
  const additions = Object.entries(COLLECTION_LABELS)
    .filter(([name]) => addedCounts[name] > 0)
    .map(([name, title]) => ({ title, valueText: `+${addedCounts[name]}` }));
  if (!restoredHours) return additions;
  const valueText = `${formatHour(restoredHours.dayStartHour)}–${formatHour(restoredHours.nightStartHour)}`;
  return [...additions, { title: 'Daytime hours', valueText }];
}

/** Returns the `title` and `message` about what the backup has in another version, or null. */
export function describeConflicts({ conflictingProperties }) {
  if (conflictingProperties.length === 0) return null;
  const names = conflictingProperties.slice(0, MAX_NAMED_PROPERTY_COUNT).map(({ name }) => name);
  const otherCount = conflictingProperties.length - names.length;
  const subjects = otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names;
  return {
    title: 'This phone’s version is kept',
    message: `The backup has different details or readings for ${formatList(subjects)}. To use the backup’s instead, delete this phone’s and restore again.`,
  };
}

/** Returns the `title` and `message` that open the preview of a restore. */
export function describeRestore({ backup, merge }) {
  const origin = `This backup is from ${formatDateTime(backup.createdAt)}.`;
  if (merge.hasAdditions) {
    return {
      title: 'Add this to your phone?',
      message: `${origin} Nothing on this phone is removed or replaced, and its calibration stays as it is.`,
    };
  }
  return {
    title: 'Nothing new to add',
    message: `${origin} It holds no property or diagnosis that this phone lacks.`,
  };
}
