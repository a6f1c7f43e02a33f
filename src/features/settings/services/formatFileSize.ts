import { formatNumber } from '#shared/format';
import { i18n } from '#shared/i18n';

const BYTES_PER_UNIT = { kilobytes: 1e3, megabytes: 1e6, gigabytes: 1e9 };

function selectUnit(sizeBytes: number): keyof typeof BYTES_PER_UNIT {
  if (sizeBytes >= BYTES_PER_UNIT.gigabytes) return 'gigabytes';
  return sizeBytes >= BYTES_PER_UNIT.megabytes ? 'megabytes' : 'kilobytes';
}

/** "12.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  const unit = selectUnit(sizeBytes);
  const value = Math.round((10 * sizeBytes) / BYTES_PER_UNIT[unit]) / 10;
  return i18n.t(`settings:fileSize.${unit}`, { value: formatNumber(value) });
}
