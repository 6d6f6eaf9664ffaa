import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const INCOMING_DIRECTORY = 'incoming';
const FILES_DIRECTORY = 'files';

export interface StoredFile {
  /** Random; nothing that a client sends is part of a path. */
  fileName: string;
  sizeBytes: number;
}

export function getFilePath(mediaDirectory: string, fileName: string): string {
  return path.join(mediaDirectory, FILES_DIRECTORY, fileName);
}

/** Writes `content` to disk and flushes it. If `content` fails, nothing is left behind. */
export async function storeFile(mediaDirectory: string, content: Readable): Promise<StoredFile> {
  const fileName = randomUUID();
  const incomingPath = path.join(mediaDirectory, INCOMING_DIRECTORY, fileName);
  const filePath = getFilePath(mediaDirectory, fileName);
  await mkdir(path.dirname(incomingPath), { recursive: true });
  await mkdir(path.dirname(filePath), { recursive: true });

  const output = createWriteStream(incomingPath, { flush: true });
  const outputClosed = new Promise<void>((resolve) => output.once('close', resolve));
  try {
    await pipeline(content, output);
    await rename(incomingPath, filePath);
  } catch (error) {
    // A stream that fails early can still be opening, and so creating, its file.
    await outputClosed;
    await rm(incomingPath, { force: true });
    throw error;
  }
  return { fileName, sizeBytes: output.bytesWritten };
}

export function deleteFile(mediaDirectory: string, fileName: string): Promise<void> {
  return rm(getFilePath(mediaDirectory, fileName), { force: true });
}

/** Deletes the partial uploads of a process that was killed. */
export async function deleteIncomingFiles(
  mediaDirectory: string,
  modifiedBefore: Date,
): Promise<void> {
  const directory = path.join(mediaDirectory, INCOMING_DIRECTORY);
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    const incomingPath = path.join(directory, fileName);
    // An upload that finishes meanwhile has moved its file.
    const status = await stat(incomingPath).catch(() => null);
    if (status && status.mtime < modifiedBefore) {
      await rm(incomingPath, { force: true });
    }
  }
}
