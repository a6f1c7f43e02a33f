import {
  EXPORT_ARCHIVE_PATH,
  getExportFileName,
  type DataExport,
} from '@afterglow/contract/privacy';
import { create } from 'zustand';
import { getAuthorizationHeaders, resolveServerUrl } from '#shared/api';
import { showToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { i18n } from '#shared/i18n';
import { queryClient } from '#shared/query';
import { registerSessionReset } from '#shared/session';
import { settingsKeys } from '../hooks/settingsKeys';

interface DownloadState {
  /** Null while no download is running. */
  controller: AbortController | null;
  progress: number;
}

/** A store, so that a large download continues after the member leaves the screen. */
export const useDownloadStore = create<DownloadState>(() => ({ controller: null, progress: 0 }));

export function cancelDownload(): void {
  useDownloadStore.getState().controller?.abort();
}

registerSessionReset(cancelDownload);

async function saveArchive(dataExport: DataExport, signal: AbortSignal): Promise<void> {
  const { status } = await getDevice().files.downloadAndSave({
    url: resolveServerUrl(EXPORT_ARCHIVE_PATH),
    headers: getAuthorizationHeaders(),
    fileName: getExportFileName(dataExport),
    mimeType: 'application/zip',
    signal,
    onProgress: receivedBytes =>
      useDownloadStore.setState({ progress: receivedBytes / dataExport.sizeBytes }),
  });
  if (status !== 200) throw new Error(`GET ${EXPORT_ARCHIVE_PATH} returned status ${status}.`);
}

export async function downloadExport(dataExport: DataExport): Promise<void> {
  if (useDownloadStore.getState().controller) return;
  const controller = new AbortController();
  useDownloadStore.setState({ controller });
  try {
    await saveArchive(dataExport, controller.signal);
    showToast(i18n.t('settings:export.downloaded'), { kind: 'success' });
  } catch {
    if (controller.signal.aborted) return;
    showToast(i18n.t('settings:export.downloadFailed'), { kind: 'error' });
    // The export may have expired or been replaced from another device.
    void queryClient.invalidateQueries({ queryKey: settingsKeys.dataExport });
  } finally {
    useDownloadStore.setState(useDownloadStore.getInitialState());
  }
}
