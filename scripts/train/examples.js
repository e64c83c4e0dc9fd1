import { createRandom } from '../../dev/signals/random';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { createLevelStream } from '../../src/utils/dsp/levelStream';
import { createSourceFeatureTracker } from '../../src/utils/dsp/source/sourceFeatures';
import { readClips } from './clips';
import { createSceneBuilder } from './scenes';

const SCENES_PER_CLIP = 10;

function extractFeatures({ samples, sampleRateHz }) {
  const tracker = createSourceFeatureTracker(sampleRateHz);
  createLevelStream({
    sampleRateHz,
    fullScaleDb: FULL_SCALE_DB,
    onBlock: tracker.addBlock,
    onSpectrum: tracker.addSpectrum,
    onSpan: () => {},
  }).addSamples(samples);
  return Float32Array.from(tracker.getFeatures());
}

/**
 * Returns, for every clip, `{ label, groupId, dataset }` and the feature vectors of its scenes:
 * a list of `trainingFeatures`, and the `directFeatures` and `wallFeatures` of the two test scenes.
 * A clip that is tested must be left out of training whole.
 */
export async function buildExamples({ dataDirectory, seed }) {
  const { buildTestScene, buildTrainingScene } = createSceneBuilder(createRandom(seed));
  const examples = [];
  for await (const { label, groupId, dataset, recording } of readClips(dataDirectory)) {
    const augmentedFeatures = Array.from({ length: SCENES_PER_CLIP }, () =>
      extractFeatures(buildTrainingScene(recording)),
    );
    const directFeatures = extractFeatures(buildTestScene(recording, { isThroughWall: false }));
    const wallFeatures = extractFeatures(buildTestScene(recording, { isThroughWall: true }));
    // Augmentation blurs a sound's own detail, so a training clip also counts in its plain scenes.
    const trainingFeatures = [...augmentedFeatures, directFeatures, directFeatures, wallFeatures];
    examples.push({ label, groupId, dataset, trainingFeatures, directFeatures, wallFeatures });
  }
  return examples;
}
