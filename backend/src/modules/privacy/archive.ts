import { once } from 'node:events';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipArchive, type ZipEntryData } from 'archiver';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { getUser } from '../accounts';
import { listMediaFilesOfOwner } from '../media';
import { renderArchiveIndex, type MediaEntry, type RecordEntry } from './archiveIndex';
import { fetchRecords, openRecordCursor, startSnapshot } from './records.queries';
import { USER_COLUMNS } from './userColumns';

interface ArchiveWriter {
  archive: ZipArchive;
  signal: AbortSignal;
}

/** Resolves once the entry is written, so that only one source is open at a time. */
async function appendEntry(
  { archive, signal }: ArchiveWriter,
  source: Readable,
  entry: ZipEntryData,
): Promise<void> {
  try {
    archive.append(source, entry);
    // archiver does not forward an error of `source`.
    await Promise.all([once(archive, 'entry', { signal }), finished(source)]);
  } finally {
    source.destroy();
  }
}

/** Yields the open cursor as a JSON array, and adds its length to `entry.recordCount`. */
async function* serializeRecords(
  transaction: Transaction,
  entry: RecordEntry,
): AsyncGenerator<string> {
  yield '[';
  let records = await fetchRecords(transaction);
  while (records.length > 0) {
    yield `${entry.recordCount > 0 ? ',' : ''}\n${records.join(',\n')}`;
    entry.recordCount += records.length;
    records = await fetchRecords(transaction);
  }
  yield '\n]\n';
}

async function appendRecords(
  transaction: Transaction,
  writer: ArchiveWriter,
  ownerId: string,
): Promise<RecordEntry[]> {
  await startSnapshot(transaction);
  const entries: RecordEntry[] = [];
  for (const [userColumn, columnClass] of Object.entries(USER_COLUMNS)) {
    if (!('exportedAs' in columnClass)) continue;
    const { name } = columnClass.exportedAs;
    const entry = { name, path: `records/${name}.json`, recordCount: 0 };
    await openRecordCursor(transaction, ownerId, userColumn, columnClass.exportedAs);
    const source = Readable.from(serializeRecords(transaction, entry), { objectMode: false });
    await appendEntry(writer, source, { name: entry.path });
    entries.push(entry);
  }
  return entries;
}

async function appendMedia(
  context: ServerContext,
  writer: ArchiveWriter,
  ownerId: string,
): Promise<MediaEntry[]> {
  const entries: MediaEntry[] = [];
  for await (const file of listMediaFilesOfOwner(context, ownerId)) {
    const path = `media/${file.purpose}/${file.mediaId}.${file.extension}`;
    const source = await context.adapters.mediaStore.readFile(file.key);
    // Media is already compressed.
    if (source)
      await appendEntry(writer, source, { name: path, date: file.createdAt, store: true });
    entries.push({ path, purpose: file.purpose, createdAt: file.createdAt, isMissing: !source });
  }
  return entries;
}

async function appendContents(
  context: ServerContext,
  writer: ArchiveWriter,
  ownerId: string,
): Promise<MediaEntry[]> {
  const owner = await getUser(context, context.db, ownerId);
  const createdAt = context.clock.now();
  const records = await context.db.runTransaction(transaction =>
    appendRecords(transaction, writer, ownerId),
  );
  const media = await appendMedia(context, writer, ownerId);
  writer.archive.append(renderArchiveIndex({ owner, createdAt, records, media }), {
    name: 'index.html',
  });
  await writer.archive.finalize();
  return media;
}

/** Streams a zip file of the owner's records and media to the media store under `key`. */
export async function writeArchive(
  context: ServerContext,
  { ownerId, key, signal }: { ownerId: string; key: string; signal: AbortSignal },
): Promise<{ sizeBytes: number; missingFileCount: number }> {
  const archive = new ZipArchive();
  const cleanup = new AbortController();
  const writer = { archive, signal: AbortSignal.any([signal, cleanup.signal]) };
  try {
    const [media] = await Promise.all([
      appendContents(context, writer, ownerId),
      context.adapters.mediaStore.writeFile(key, archive),
    ]);
    return {
      sizeBytes: archive.pointer(),
      missingFileCount: media.filter(entry => entry.isMissing).length,
    };
  } finally {
    // When the producer or the store fails, this stops the other one.
    cleanup.abort();
    archive.destroy();
  }
}
