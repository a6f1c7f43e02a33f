import type { seedFixtures } from './seedFixtures';

/** The server that globalSetup.cjs started, and its content. */
export const fixtures: Awaited<ReturnType<typeof seedFixtures>> = JSON.parse(
  process.env.APP_TEST_FIXTURES,
);
