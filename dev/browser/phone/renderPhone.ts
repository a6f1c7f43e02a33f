import { AppRegistry } from 'react-native';
import { navigationRef } from '#shared/navigation';
import { App } from '../../../src/core/App';
import { addStandIns } from '../../device';
import { createBrowserDevice } from '../device';
import { installOfflineSimulation } from './offlineSimulation';
import { signInWithInboxCode } from './signInWithInboxCode';
import './phone.css';

const APP_NAME = 'Afterglow';

interface PhoneOptions {
  namespace: string;
  hasSimulatedInsets: boolean;
}

export function renderPhone({ namespace, hasSimulatedInsets }: PhoneOptions): void {
  document.body.classList.toggle('simulated-insets', hasSimulatedInsets);
  window.phoneControls = {
    navigation: navigationRef,
    setOffline: installOfflineSimulation(namespace),
    signInWithInboxCode,
  };

  const device = addStandIns(createBrowserDevice({ namespace, serverUrl: location.origin }));
  AppRegistry.registerComponent(APP_NAME, () => App);
  AppRegistry.runApplication(APP_NAME, {
    rootTag: document.getElementById('root'),
    initialProps: { device },
  });
}
