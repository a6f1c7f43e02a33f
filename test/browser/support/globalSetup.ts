export { buildWebApps as default } from './webBuild';
