import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { setUpTests } from 'react-native-reanimated';
import { createApiError } from '#shared/api';
import type { Device } from '#shared/device';
import { navigationRef } from '#shared/navigation';
import { queryClient } from '#shared/query';
import { handleSessionError, sessionStore } from '#shared/session';
import { socket } from '#shared/socket';
import { App } from '../../../src/core/App';
import { createNativeDevice } from '../../../src/native';
import { fixtures } from './fixtures';
import { fakeKeychainItems } from './nativeModules';

setUpTests();
setupAllComponents();
configure({ asyncUtilTimeout: 60_000 });

// TanStack's garbage collection timers run for minutes or days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

const consoleError = jest.spyOn(console, 'error');
// NativeWind reports a class that remounts its component with console.log.
const consoleLog = jest.spyOn(console, 'log');

beforeEach(() => {
  registerCSS(process.env.APP_TEST_STYLESHEET, { inlineRem: 16 });
  // The server's responses and events update the app outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Resets the state that a process exit would. Unlike signing out, it leaves the token valid.
afterEach(async () => {
  socket.close();
  handleSessionError(createApiError('unauthorized'));
  await new Promise(setImmediate);
  await queryClient.cancelQueries();
  queryClient.clear();
  sessionStore.setState(sessionStore.getInitialState());
  fakeKeychainItems.clear();
  await AsyncStorage.clear();
});

afterEach(() => {
  expect([...consoleError.mock.calls, ...consoleLog.mock.calls]).toEqual([]);
});

function listBareStrings(node): string[] {
  if (typeof node === 'string') return [node];
  return node?.children && node.type !== 'Text' ? node.children.flatMap(listBareStrings) : [];
}

/** The phones' renderer refuses these, while the test renderer and browsers accept them. */
function reportBareStrings(): void {
  const strings = [screen.toJSON()].flat().flatMap(listBareStrings);
  if (strings.length > 0) console.error('Strings outside <Text>:', strings);
}

interface LaunchOptions {
  /** What an earlier sign-in stored on the phone. */
  session?: { token: string; user: object };
  deviceOverrides?: Partial<Device>;
}

/** Cold-starts the whole app on the phone adapters, which run on the fakes in nativeModules.ts. */
export async function launchApp({ session, deviceOverrides }: LaunchOptions = {}): Promise<void> {
  const device = { ...createNativeDevice(fixtures.serverUrl), ...deviceOverrides };
  if (session) {
    await device.keychain.setSecret('session:token', session.token);
    await device.storage.setItem('session:user', JSON.stringify(session.user));
  }
  render(
    <Profiler id="app" onRender={() => queueMicrotask(reportBareStrings)}>
      <App device={device} />
    </Profiler>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export function waitForRoute(name: string): Promise<void> {
  return waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
}

export function openRoute(name: string, params?: object): Promise<void> {
  navigationRef.navigate(name, params);
  return waitForRoute(name);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
