import { updateSettings } from './changes';
import { draftDiscarded } from './draftSlice';
import { discardMap } from './mapDraftSlice';
import { commitChange } from './persistence';
import { EMPTY_RECORDS, formatTimestamp } from './records';
import { DEFAULT_SETTINGS } from './schemas/settings';

function saveSettings(settings) {
  return commitChange((records) => updateSettings(records, settings));
}

export function savePeriodHours({ dayStartHour, nightStartHour }) {
  return saveSettings({ dayStartHour, nightStartHour });
}

export function saveCalibration(calibrationOffsetDb) {
  return (dispatch, getState, { clock }) =>
    dispatch(saveSettings({ calibrationOffsetDb, calibratedAt: formatTimestamp(clock.now()) }));
}

export function resetCalibration() {
  const { calibrationOffsetDb, calibratedAt } = DEFAULT_SETTINGS;
  return saveSettings({ calibrationOffsetDb, calibratedAt });
}

/** Resets the records and settings in one write, then removes the drafts and exported files. */
export function deleteAllData(fileSystem) {
  return async (dispatch) => {
    await dispatch(commitChange(() => EMPTY_RECORDS));
    dispatch(draftDiscarded());
    dispatch(discardMap());
    await fileSystem.deleteExportFiles();
  };
}
