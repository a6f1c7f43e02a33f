import type { PhoneControls } from '../phone/phoneControls';

export interface Phone {
  namespace: string;
  label: string;
}

export const FIRST_PHONE: Phone = { namespace: 'phone-1', label: 'Phone 1' };
export const SECOND_PHONE: Phone = { namespace: 'phone-2', label: 'Phone 2' };

export function getPhoneWindow({ namespace }: Phone): Window | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`iframe[name="${namespace}"]`)?.contentWindow;
}

export function getPhoneControls(phone: Phone): PhoneControls {
  const controls = getPhoneWindow(phone)?.phoneControls;
  if (!controls) throw new Error(`${phone.label} is still starting. Try again in a moment.`);
  return controls;
}
