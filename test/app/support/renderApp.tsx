import { configure, render } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import type { Device } from '#shared/device';
import { queryClient } from '#shared/query';
import { App } from '../../../src/core/App';
import { createNativeDevice } from '../../../src/native';

setUpTests();
configure({ asyncUtilTimeout: 60_000 });

// Each cached query holds a garbage collection timer that would keep the process alive.
afterAll(async () => {
  await queryClient.cancelQueries();
  queryClient.clear();
});

/** Mounts the whole app on the phone adapters, which run on the fakes in nativeModules.ts. */
export function renderApp(serverUrl: string, overrides: Partial<Device> = {}) {
  return render(<App device={{ ...createNativeDevice(serverUrl), ...overrides }} />);
}
