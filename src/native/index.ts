export { createNativeDevice } from './nativeDevice';
export { registerApp } from './registerApp';
