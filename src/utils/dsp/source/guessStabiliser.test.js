import { createGuessStabiliser } from './guessStabiliser';

function getGuesses(trafficProbabilities) {
  const { updateGuess } = createGuessStabiliser(['traffic', 'machinery']);
  return trafficProbabilities.map((probability) => updateGuess([probability, 1 - probability]));
}

test('holds its class while two close classes alternate', () => {
  const guesses = getGuesses([0.6, 0.4, 0.6, 0.4, 0.4, 0.6]);
  expect(guesses.map(({ sourceGuess }) => sourceGuess)).toEqual(Array(6).fill('traffic'));
});

test('follows a clear change within two updates', () => {
  expect(getGuesses([0.95, 0.05, 0.05])[2].sourceGuess).toBe('machinery');
});

test('reports the confidence of the held class, not of the likeliest', () => {
  expect(getGuesses([0.6, 0.3])[1]).toEqual({
    sourceGuess: 'traffic',
    confidence: expect.closeTo(0.45),
  });
});
