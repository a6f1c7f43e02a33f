import { waitForDelay } from '#shared/timers';
import type { PhoneControls } from '../phone/phoneControls';

const STARTUP_TIMEOUT_MS = 60_000;
const STARTUP_POLL_INTERVAL_MS = 100;

export interface Phone {
  namespace: string;
  label: string;
}

export const FIRST_PHONE: Phone = { namespace: 'phone-1', label: 'Phone 1' };
export const SECOND_PHONE: Phone = { namespace: 'phone-2', label: 'Phone 2' };

export function getPhoneWindow({ namespace }: Phone): Window | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`iframe[name="${namespace}"]`)?.contentWindow;
}

/** The page's tools are usable before the phone's frame has loaded the app. */
export async function waitForPhoneControls(phone: Phone): Promise<PhoneControls> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    await waitForDelay(STARTUP_POLL_INTERVAL_MS);
    const controls = getPhoneWindow(phone)?.phoneControls;
    if (controls?.navigation.isReady()) return controls;
  }
  throw new Error(`${phone.label} has not started. Restart its app and try again.`);
}
