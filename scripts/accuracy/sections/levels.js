import { measureBandMetrics } from '../levels/bandMetrics';
import { measureMemoryMetrics } from '../levels/memoryMetrics';
import { measureReferenceMetrics } from '../levels/referenceMetrics';
import { measureStandardMetrics } from '../levels/standardMetrics';

export const section = {
  name: 'levels',
  title: 'weighted levels and octave bands',
  hasDataMetrics: true,
  measureMetrics: async ({ dataDirectory, seed }) => [
    ...(dataDirectory === undefined
      ? []
      : [...measureStandardMetrics(dataDirectory), ...measureReferenceMetrics(dataDirectory)]),
    ...measureBandMetrics(seed),
    ...(await measureMemoryMetrics(seed)),
  ],
};
