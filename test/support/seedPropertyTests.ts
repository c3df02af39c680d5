import fc from 'fast-check';

fc.configureGlobal({ seed: 85605398, numRuns: 100 });
