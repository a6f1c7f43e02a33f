import { getDevice } from '#shared/device';
import { i18n } from '#shared/i18n';
import { showToast } from './toastStore';

export function copyText(text: string, confirmation: string = i18n.t('states.copied')): void {
  getDevice().clipboard.setString(text);
  showToast(confirmation, { kind: 'success' });
}
