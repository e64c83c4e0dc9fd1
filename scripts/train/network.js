import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { initializers, layers, sequential } from '@tensorflow/tfjs-layers';
import { createRandom } from '../../dev/signals/random';
import { standardiseFeatures } from '../../src/utils/dsp/source/classifier';
import { getMean } from '../../src/utils/statistics';
import { createExampleSampler, SOURCE_LABELS } from './sampler';

const HIDDEN_UNIT_COUNT = 80;
const STEP_COUNT = 800;
const BATCH_SIZE = 256;
const LEARNING_RATE = 0.004;
const WEIGHT_DECAY = 1;
const INPUT_DROPOUT = 0.15;
const HIDDEN_DROPOUT = 0.3;
const LABEL_SMOOTHING = 0.03;
const MAX_STORED_WEIGHT = 127;

const roundValue = (value) => Number(value.toPrecision(5));

function getFeatureStatistics(examples) {
  const vectors = examples.flatMap((example) => example.trainingFeatures);
  const featureMeans = [];
  const featureSpreads = [];
  for (let index = 0; index < vectors[0].length; index++) {
    const values = vectors.map((vector) => vector[index]);
    const mean = getMean(values);
    featureMeans.push(roundValue(mean));
    featureSpreads.push(roundValue(Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)))));
  }
  return { featureMeans, featureSpreads };
}

function createNetwork(inputCount, seed) {
  const kernelInitializer = initializers.leCunNormal({ seed });
  return sequential({
    layers: [
      layers.dense({
        inputShape: [inputCount],
        units: HIDDEN_UNIT_COUNT,
        activation: 'relu',
        kernelInitializer,
      }),
      layers.dense({ units: SOURCE_LABELS.length, kernelInitializer }),
    ],
  });
}

// Dropout is applied here because a seeded dropout layer repeats one mask at every step.
function createBatch({ pickExample, inputCount, random }) {
  const { getUniform, pickItem } = random;
  const inputs = new Float32Array(BATCH_SIZE * inputCount);
  const labelIndexes = [];
  for (let row = 0; row < BATCH_SIZE; row++) {
    const { label, scoreVectors } = pickExample();
    const scores = pickItem(scoreVectors);
    for (let index = 0; index < inputCount; index++) {
      if (getUniform() < INPUT_DROPOUT) continue;
      inputs[row * inputCount + index] = scores[index] / (1 - INPUT_DROPOUT);
    }
    labelIndexes.push(SOURCE_LABELS.indexOf(label));
  }
  const hiddenMask = new Float32Array(BATCH_SIZE * HIDDEN_UNIT_COUNT);
  for (let index = 0; index < hiddenMask.length; index++) {
    if (getUniform() >= HIDDEN_DROPOUT) hiddenMask[index] = 1 / (1 - HIDDEN_DROPOUT);
  }
  return {
    hiddenMask: tf.tensor2d(hiddenMask, [BATCH_SIZE, HIDDEN_UNIT_COUNT]),
    inputs: tf.tensor2d(inputs, [BATCH_SIZE, inputCount]),
    targets: tf.oneHot(labelIndexes, SOURCE_LABELS.length),
  };
}

// One step of AdamW: Adam, then a weight decay that is separate from the gradient.
function runTrainingStep(network, optimizer, { inputs, hiddenMask, targets }) {
  const [hiddenLayer, outputLayer] = network.layers;
  optimizer.minimize(() => {
    const logits = outputLayer.apply(tf.mul(hiddenLayer.apply(inputs), hiddenMask));
    return tf.losses.softmaxCrossEntropy(targets, logits, undefined, LABEL_SMOOTHING);
  });
  const retention = 1 - LEARNING_RATE * WEIGHT_DECAY;
  network.setWeights(network.getWeights().map((weights) => tf.mul(weights, retention)));
}

function quantiseLayer(kernel, bias) {
  const rows = tf.tidy(() => tf.transpose(kernel).arraySync());
  const weightStep = roundValue(Math.max(...rows.flat().map(Math.abs)) / MAX_STORED_WEIGHT);
  return {
    weightStep,
    weights: rows.map((row) => row.map((weight) => Math.round(weight / weightStep))),
    biases: bias.arraySync().map(roundValue),
  };
}

// The mean of the weights over the second half of training is steadier than their last value.
function fitAverageWeights(network, getBatch) {
  const optimizer = tf.train.adam(LEARNING_RATE);
  const averagedStepCount = STEP_COUNT / 2;
  const averages = network.getWeights().map((weights) => tf.variable(tf.zerosLike(weights), false));
  for (let step = 0; step < STEP_COUNT; step++) {
    tf.tidy(() => {
      runTrainingStep(network, optimizer, getBatch());
      if (step < STEP_COUNT - averagedStepCount) return;
      network.getWeights().forEach((weights, index) => {
        averages[index].assign(tf.add(averages[index], tf.div(weights, averagedStepCount)));
      });
    });
  }
  optimizer.dispose();
  return averages;
}

/** Returns the model that `predictProbabilities` takes. The same input gives the same model. */
export async function trainModel(examples, { seed }) {
  await tf.setBackend('wasm');
  const random = createRandom(seed);
  const statistics = getFeatureStatistics(examples);
  const inputCount = statistics.featureMeans.length;
  const scoredExamples = examples.map((example) => ({
    ...example,
    scoreVectors: example.trainingFeatures.map((vector) => standardiseFeatures(vector, statistics)),
  }));
  const { pickExample } = createExampleSampler(scoredExamples, random);
  const network = createNetwork(inputCount, seed);
  const weights = fitAverageWeights(network, () =>
    createBatch({ pickExample, inputCount, random }),
  );
  const model = {
    labels: SOURCE_LABELS,
    ...statistics,
    hiddenLayer: quantiseLayer(weights[0], weights[1]),
    outputLayer: quantiseLayer(weights[2], weights[3]),
  };
  network.dispose();
  tf.dispose(weights);
  return model;
}
