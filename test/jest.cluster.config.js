import nodeConfig from './jest.node.config.js';

export default {
  ...nodeConfig,
  roots: ['<rootDir>/test/cluster'],
  testTimeout: 180_000,
  maxWorkers: 1,
};
