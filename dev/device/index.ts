import type { Device } from '#shared/device';
import { createLocalBilling } from './localBilling';
import { createLocalPushChannel } from './localPushChannel';

/** Adds the local `Billing` and `PushChannel`, which talk to the dev server. */
export function addStandIns(device: Device): Device {
  return {
    ...device,
    billing: createLocalBilling(device),
    pushChannel: createLocalPushChannel(device),
  };
}
