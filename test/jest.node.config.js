export default {
  rootDir: '..',
  roots: ['<rootDir>/backend/test', '<rootDir>/contract/test', '<rootDir>/test/logic'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  testTimeout: 60_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
};
