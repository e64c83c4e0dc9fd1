import { fireEvent, screen } from '@testing-library/react-native';

import { LEAD_IN_SEC } from '../../src/utils/dsp/constants';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import { DEFAULT_SETTINGS } from '../../src/utils/store/schemas/settings';
import { advanceClock, pressControl } from './renderApp';

export function createCalibratedRecords(calibrationOffsetDb) {
  const calibratedAt = '2027-01-01T00:00:00.000Z';
  return { ...EMPTY_RECORDS, settings: { ...DEFAULT_SETTINGS, calibrationOffsetDb, calibratedAt } };
}

export async function startMeter(durationMs) {
  await pressControl('Meter');
  await pressControl('Start');
  await advanceClock(LEAD_IN_SEC * 1000 + durationMs);
}

/** Activates the element `label` as a screen reader does, and returns what is spoken. */
export function getSpokenDescription(app, label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  return app.services.accessibility.announcements.at(-1);
}
