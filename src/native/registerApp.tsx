import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import type { Device } from '#shared/device';
import { name } from '../../app.json';

export function registerApp(App: ComponentType<{ device: Device }>, device: Device): void {
  const Root = () => <App device={device} />;
  AppRegistry.registerComponent(name, () => Root);
}
