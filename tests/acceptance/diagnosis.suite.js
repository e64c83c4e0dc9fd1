import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { advanceClock, pressControl, renderApp, runAction, typeText } from '../support/renderApp';

const { openFirstStep, measureStep, skipSteps, runDiagnosis } = createDiagnosisFlow({
  pressControl,
  advanceClock,
});

describe('guided diagnosis', () => {
  test('a fresh install shows the empty state', async () => {
    await renderApp();
    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New diagnosis' })).toBeOnTheScreen();
  });

  test('a full diagnosis saves a property with the grade of its score', async () => {
    await renderApp();
    await runDiagnosis();
    await pressControl('Save');
    expect(screen.getByLabelText(/^Viewing 1, .*grade A, 8[45] out of 100/)).toBeOnTheScreen();
  });

  test('two weak knocks offer "not measured" and leave the wall unmeasured', async () => {
    await renderApp({ scenarioId: 'weak-knock' });
    await openFirstStep();
    await skipSteps(3);
    await measureStep();
    expect(screen.queryByLabelText('Mark as not measured')).toBeNull();
    await measureStep('Retry');
    await pressControl('Mark as not measured');
    await skipSteps(2);
    expect(screen.getByLabelText(/^Wall: Unmeasured/)).toBeOnTheScreen();
  });

  test('talk in the room is left out of the reading', async () => {
    await renderApp({ scenarioId: 'talking-agent' });
    await openFirstStep();
    await measureStep();
    await pressControl('Yes, it was in this room');
    expect(screen.getByLabelText(/^Measured 33\.\d decibels/)).toBeOnTheScreen();
  });

  test('a blank name does not start a diagnosis', async () => {
    await renderApp();
    await pressControl('New diagnosis');
    await typeText('Property name', '   ');
    await pressControl('Next');
    expect(screen.getByText('Enter a name for the property.')).toBeOnTheScreen();
  });

  test('a diagnosis without a score is saved as a draft and finished later', async () => {
    const app = await renderApp();
    await runDiagnosis(['centre']);
    await pressControl('Save');
    await app.restartApp();
    await pressControl(/^Viewing 1, .*Unfinished/);
    await pressControl(/Unfinished/);
    await pressControl('Measure the neighbour wall');
    await measureStep();
    await pressControl('See result');
    await pressControl('Save changes');
    expect(app.getStoredRecords().diagnoses).toMatchObject([{ status: 'complete', grade: 'B' }]);
  });

  test('a measured step survives Cancel and "Keep going"', async () => {
    await renderApp();
    await openFirstStep();
    await measureStep();
    await pressControl('Cancel diagnosis');
    await pressControl('Keep going');
    expect(screen.getByText('dB measured')).toBeOnTheScreen();
  });

  test('Back asks before it discards the reading of a redone step', async () => {
    const app = await renderApp();
    await runDiagnosis([]);
    await pressControl('Measure: Clap');
    await measureStep();
    await app.pressBack();
    expect(screen.getByText('Discard this reading?')).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('a swipe from the left edge acts as Back, unless it is short', async () => {
      const swipeFromEdge = (translationX) =>
        runAction(() =>
          fireGestureHandler(getByGestureTestId('edge-swipe-back'), [{ translationX }]),
        );
      await renderApp();
      await pressControl('New diagnosis');
      await typeText('Property name', 'Flat 3');
      await swipeFromEdge(30);
      expect(screen.queryByText('Discard what you typed?')).toBeNull();
      await swipeFromEdge(90);
      expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
    });
  }

  test('Back on an unsaved result asks before discarding it', async () => {
    const app = await renderApp();
    await runDiagnosis([]);
    await app.pressBack();
    expect(screen.getByText('Save this diagnosis?')).toBeOnTheScreen();
    await pressControl('Discard');
    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });
});
