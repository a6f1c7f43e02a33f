import type { DevServer } from '../devServer';

export async function loadSampleData(_server: DevServer, _signal: AbortSignal): Promise<void> {}
