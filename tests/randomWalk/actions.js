import { fireEvent, screen } from '@testing-library/react-native';

import { createDemoRecords } from '../../dev/demoRecords';
import { serializeBackup } from '../../src/utils/export/backupFile';
import { sumValues } from '../../src/utils/statistics';
import { commitChange } from '../../src/utils/store/persistence';
import { advanceClock, runAction } from '../support/renderApp';

// Controls that end a flow are pressed less often, so that the walk also gets deep into flows.
const EXIT_LABEL_PATTERN =
  /^(Back|Close|Cancel|Discard|Delete|Retry|Redo|Reset|Stop|Undo|Start again)/;
const FORWARD_LABEL_PATTERN = /^(Next|Start|Save|See |I’m ready|Open |Run |Record |Measure)/;

const TYPED_TEXTS = ['Flat 12', '高円寺 302 🏠', '', '=1+1', '55,5', '70', 'x'.repeat(61)];
const WAIT_DURATIONS_MS = [50, 300, 1600, 6000, 11000, 21000];

// Longer than any delay that a fault action sets.
export const SETTLE_DURATION_MS = 1000;

/** Moves the clock until the store's queue of writes is empty, which an empty change marks. */
export async function waitForPendingWrites({ store }) {
  let isQueueEmpty = false;
  store.dispatch(commitChange((records) => records)).then(() => (isQueueEmpty = true));
  do await advanceClock(SETTLE_DURATION_MS);
  while (!isQueueEmpty);
}

function findHostElements(matchesProps) {
  const [openDialog] = screen.root.findAll(({ type }) => type === 'Modal').slice(-1);
  return (openDialog ?? screen.root).findAll(
    ({ type, props }) => typeof type === 'string' && matchesProps(props),
  );
}

export function findControls() {
  return findHostElements(
    (props) => props.onClick && props.accessibilityLabel && !props.accessibilityState?.disabled,
  );
}

export function pickWeighted(random, items, getWeight) {
  const weights = items.map(getWeight);
  let remainder = random.getUniform(0, sumValues(weights));
  return items.find((_, index) => (remainder -= weights[index]) < 0);
}

function getControlWeight({ props: { accessibilityLabel } }) {
  if (EXIT_LABEL_PATTERN.test(accessibilityLabel)) return 1;
  return FORWARD_LABEL_PATTERN.test(accessibilityLabel) ? 10 : 3;
}

async function tapControl({ random }, tapCount) {
  const control = pickWeighted(random, findControls(), getControlWeight);
  if (!control) return null;
  const label = control.props.accessibilityLabel;
  // Both taps of a double tap arrive before React renders again.
  await runAction(() => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) fireEvent.press(control);
  });
  return label;
}

async function typeRandomText({ random }) {
  const input = random.pickItem(findHostElements((props) => props.onChangeText));
  if (input) await runAction(() => fireEvent.changeText(input, random.pickItem(TYPED_TEXTS)));
}

async function leaveAndReturn({ app }, status) {
  await app.setAppState(status);
  await advanceClock(100);
  await app.setAppState('active');
}

async function interruptMicrophone({ app }) {
  const { behaviour } = app.services.audioSource;
  behaviour.isStalled = true;
  await advanceClock(1600);
  behaviour.isStalled = false;
}

function changeDeviceBehaviour({ app, random }) {
  const { audioSource, cameraSource, storage } = app.services;
  audioSource.behaviour.startDelayMs = random.pickItem([0, 300]);
  audioSource.behaviour.startFailureCount = random.pickItem([0, 0, 1, 2]);
  storage.behaviour.writeDelayMs = random.pickItem([0, 200]);
  for (const source of [audioSource, cameraSource]) {
    source.setPermission(random.getUniform() < 0.1 ? 'denied' : 'granted');
  }
}

function queueBackupFile({ app, random }) {
  const text = serializeBackup(createDemoRecords(), '2027-01-01T00:00:00.000Z');
  app.services.filePicker.queuedTexts.push(random.pickItem([text, text, text.slice(0, 500)]));
}

// `run` may return a detail for the log, such as the label that it pressed.
export const ACTIONS = [
  { name: 'tap', weight: 60, run: (context) => tapControl(context, 1) },
  { name: 'double tap', weight: 8, run: (context) => tapControl(context, 2) },
  {
    name: 'wait',
    weight: 8,
    capturingWeight: 120,
    run: ({ random }) => advanceClock(random.pickItem(WAIT_DURATIONS_MS)),
  },
  { name: 'type', weight: 3, run: typeRandomText },
  { name: 'back', weight: 5, run: ({ app }) => app.pressBack() },
  { name: 'inactive', weight: 2, run: (context) => leaveAndReturn(context, 'inactive') },
  { name: 'background', weight: 2, run: (context) => leaveAndReturn(context, 'background') },
  { name: 'interruption', weight: 0.5, capturingWeight: 5, run: interruptMicrophone },
  { name: 'device change', weight: 1.5, run: changeDeviceBehaviour },
  {
    name: 'failed write',
    weight: 1.5,
    run({ app }) {
      app.services.storage.behaviour.writeFailureCount = 1;
    },
  },
  { name: 'pick a backup next', weight: 0.3, run: queueBackupFile },
  {
    name: 'restart',
    weight: 0.7,
    async run({ app }) {
      // The fakes outlive a restart, so a pending write has to end first, as a real one would.
      await waitForPendingWrites(app);
      await app.restartApp();
    },
  },
];
