import { createRandom } from '../../../dev/signals/random';
import { measureKnownDifferences } from '../levelDifference/knownDifferences';
import { measurePublishedPartitions } from '../levelDifference/publishedPartitions';

function measureMetrics({ dataDirectory, seed }) {
  return [
    ...measureKnownDifferences(createRandom(seed)),
    ...(dataDirectory ? measurePublishedPartitions(dataDirectory, createRandom(seed)) : []),
  ];
}

export const section = {
  name: 'level-difference',
  title: 'the wall test on known differences and published partitions',
  hasDataMetrics: true,
  measureMetrics,
};
