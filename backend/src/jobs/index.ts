export { startCrashRecovery } from './crashRecovery';
export { defineJob, enqueueJob, handleJob, type JobAttempt, type JobHandler } from './job';
export { startJobRunner } from './jobRunner';
export { startPeriodicTask, type Sweep } from './periodicTask';
