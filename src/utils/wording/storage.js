const STORAGE_FULL_MESSAGE = 'Hushgrade’s storage is full. Delete a property to make room.';

export function getSaveErrorMessage(error) {
  return error.code === 'storageFull' ? STORAGE_FULL_MESSAGE : 'Could not save; try again';
}

export const LOAD_ERROR_MESSAGES = {
  readFailed:
    'The phone did not hand over your saved properties. Nothing has been changed. If retrying does not help, close Hushgrade and open it again.',
  corrupt:
    'Your saved properties are damaged, and Hushgrade has left them untouched. If retrying does not help, reinstall the app and restore a backup.',
  newerVersion:
    'Your properties were saved by a newer version of Hushgrade. Update the app to open them. Nothing has been changed.',
};
