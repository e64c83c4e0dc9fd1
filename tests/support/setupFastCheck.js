import * as fc from 'fast-check';

// A fixed seed makes every property-based test reproducible.
fc.configureGlobal({ seed: 61672, numRuns: 100 });
