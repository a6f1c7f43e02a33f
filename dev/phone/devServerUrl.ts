import { NativeModules } from 'react-native';

const DEV_SERVER_PORT = 4000;

/** The dev server runs on the computer that served this bundle, under whichever name reaches it. */
export function getDevServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname || 'localhost'}:${DEV_SERVER_PORT}`;
}
