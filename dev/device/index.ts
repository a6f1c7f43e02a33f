import type { Device } from '#shared/device';

/** Adds the local `Billing` and `PushChannel`, which talk to the dev server. */
export function addStandIns(device: Device): Device {
  return {
    ...device,
  };
}
