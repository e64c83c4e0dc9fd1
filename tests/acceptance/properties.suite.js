import { screen } from '@testing-library/react-native';

import { createDemoRecords } from '../../dev/demoRecords';
import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { advanceClock, pressControl, renderApp, typeText } from '../support/renderApp';

const { runDiagnosis, skipSteps } = createDiagnosisFlow({ pressControl, advanceClock });

async function openDemoProperty() {
  const app = await renderApp({ scenarioId: 'demo' });
  await pressControl(/^Maison Koenji 302/);
  return app;
}

describe('properties', () => {
  test('Best score puts the lowest score last', async () => {
    await renderApp({ scenarioId: 'demo' });
    await pressControl('Best score');
    expect(screen.getAllByLabelText(/out of 100/).at(-1)).toHaveTextContent(/Midori House 2F/);
  });

  test('deleting a property leaves none of its records after a restart', async () => {
    const app = await openDemoProperty();
    await pressControl('Delete property');
    await pressControl('Delete');
    await app.restartApp();
    expect(screen.queryByText('Maison Koenji 302')).toBeNull();
    expect(JSON.stringify(app.getStoredRecords())).not.toContain('demo-koenji');
  });

  test('deleting a diagnosis keeps its property', async () => {
    await openDemoProperty();
    await pressControl(/out of 100/);
    await pressControl('Delete diagnosis');
    await pressControl('Delete');
    expect(screen.getByText(/^None yet/)).toBeOnTheScreen();
  });

  test('an edit is stored without its surrounding spaces', async () => {
    const app = await openDemoProperty();
    await pressControl('Edit property');
    await typeText('Property name', '  高円寺 302 ');
    await pressControl('Save');
    expect(app.getStoredRecords().properties.map(({ name }) => name)).toContain('高円寺 302');
  });

  test('Back asks before typed text is lost', async () => {
    const app = await openDemoProperty();
    await pressControl('Edit property');
    await typeText('Notes', 'Near the station');
    await app.pressBack();
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('a new diagnosis joins an existing property', async () => {
    const app = await openDemoProperty();
    await pressControl('New diagnosis');
    await pressControl('Next');
    await pressControl('I’m ready');
    await skipSteps(6);
    await pressControl('Save');
    const { diagnoses } = app.getStoredRecords();
    expect(
      diagnoses.filter(({ propertyId }) => propertyId === 'demo-koenji-property'),
    ).toHaveLength(2);
  });
});

describe('compare', () => {
  async function compareTwoDiagnoses() {
    await renderApp({ scenarioId: 'demo' });
    await pressControl('Compare');
    await pressControl(/^Midori House 2F/);
    await pressControl(/^Park Heights 201/);
    await pressControl('Compare these 2');
  }

  test('every row is filled for both diagnoses', async () => {
    await compareTwoDiagnoses();
    const filledCellPattern =
      /^(Score|Grade|Room centre|By the window|Neighbour wall|Weak point|Wall|Echo), [^:]+: (?!Not measured)/;
    expect(screen.getAllByLabelText(filledCellPattern)).toHaveLength(8 * 2);
  });

  test('only the higher score is highlighted', async () => {
    await compareTwoDiagnoses();
    expect(screen.getByLabelText(/^Score, .*, best$/)).toHaveAccessibleName(/Park Heights 201/);
  });
});

describe('storage faults', () => {
  test('a failed save keeps the draft, and the retry stores it once', async () => {
    const app = await renderApp();
    await runDiagnosis(['centre']);
    app.services.storage.behaviour.writeFailureCount = 1;
    await pressControl('Save');
    expect(screen.getByText('Could not save; try again')).toBeOnTheScreen();
    await pressControl('Save');
    expect(app.getStoredRecords().positionReadings).toHaveLength(1);
  });

  test('a failed delete keeps the property', async () => {
    const app = await openDemoProperty();
    app.services.storage.behaviour.writeFailureCount = 1;
    await pressControl('Delete property');
    await pressControl('Delete');
    expect(screen.getByText('Could not save; try again')).toBeOnTheScreen();
    expect(app.getStoredRecords().properties).toEqual(createDemoRecords().properties);
  });

  test('Retry after a failed read shows the stored properties', async () => {
    await renderApp({ scenarioId: 'storage-unreadable' });
    await pressControl('Retry');
    expect(screen.getByText('Maison Koenji 302')).toBeOnTheScreen();
  });
});

describe('app shell', () => {
  test('Back on another tab returns to Properties', async () => {
    const app = await renderApp();
    await pressControl('Settings');
    await app.pressBack();
    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });

  test('Back on Properties is left to the system', async () => {
    const { services } = await renderApp();
    expect(services.backButton.pressBack()).toBe(false);
  });

  test('Retry after a crash returns to the unsaved diagnosis', async () => {
    console.error.mockImplementation(() => {});
    const { services } = await renderApp();
    await pressControl('New diagnosis');
    await pressControl('Next');
    jest.spyOn(services.accessibility, 'announce').mockImplementationOnce(() => {
      throw new Error('Injected failure in an effect');
    });
    await pressControl('I’m ready');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(screen.getByText('Not enough readings for a grade yet')).toBeOnTheScreen();
  });
});
