import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Busboy, type BusboyInstance } from '@fastify/busboy';

import { MAX_FILE_BYTES } from '../../../domain/limits';
import { FILE_TOO_LARGE } from '../../../domain/media';
import type { RuleViolation } from '../../../domain/rule-violation';
import { ApiError } from '../http/api-error';

const MAX_FIELD_BYTES = 4096;
const MAX_FIELD_COUNT = 16;
const MAX_PART_HEADER_BYTES = 1024;
const MAX_OVERHEAD_BYTES = MAX_FIELD_COUNT * (MAX_FIELD_BYTES + MAX_PART_HEADER_BYTES);

export interface FileSizeLimit {
  maxBytes: number;
  violation: RuleViolation;
}

const DEFAULT_LIMIT: FileSizeLimit = { maxBytes: MAX_FILE_BYTES, violation: FILE_TOO_LARGE };

export interface MultipartUpload {
  /** The fields that precede the file. */
  fields: Record<string, string>;
  /** As the client sent it; never use it in a path. */
  fileName: string;
  /** Fails with an ApiError when it passes the size limit or the request ends early. */
  content: Readable;
}

function createTooLargeError({ violation }: FileSizeLimit): ApiError {
  return new ApiError(413, violation.code, violation.message);
}

function createMalformedError(message: string): ApiError {
  return new ApiError(400, 'invalid_request', message);
}

function createParser(request: IncomingMessage, limit: FileSizeLimit): BusboyInstance {
  const contentType = request.headers['content-type'] ?? '';
  if (!/^multipart\/form-data;.*boundary=./i.test(contentType)) {
    throw createMalformedError('Content-Type must be multipart/form-data with a boundary');
  }
  if (Number(request.headers['content-length']) > limit.maxBytes + MAX_OVERHEAD_BYTES) {
    throw createTooLargeError(limit);
  }
  return new Busboy({
    headers: { 'content-type': contentType },
    limits: {
      fieldSize: MAX_FIELD_BYTES,
      fields: MAX_FIELD_COUNT,
      fileSize: limit.maxBytes,
      files: 1,
    },
  });
}

/** Resolves when the file's part begins, so that the caller can refuse before storing anything. */
async function openMultipartUpload(
  request: IncomingMessage,
  limit = DEFAULT_LIMIT,
): Promise<MultipartUpload> {
  const parser = createParser(request, limit);
  const fields = new Map<string, string>();
  let content: Readable | undefined;

  return new Promise((resolve, reject) => {
    function failUpload(error: ApiError): void {
      request.unpipe(parser);
      content?.destroy(error);
      reject(error);
    }

    parser.on('field', (name, value) => fields.set(name, value));
    parser.on('file', (_name, stream, fileName) => {
      content = stream;
      stream.on('limit', () => failUpload(createTooLargeError(limit)));
      // Also keeps an error that precedes the caller's read from being an uncaught exception.
      stream.prependListener('error', () => request.unpipe(parser));
      resolve({ fields: Object.fromEntries(fields), fileName: fileName ?? '', content: stream });
    });
    parser.on('finish', () => reject(createMalformedError('The body has no file part')));
    parser.on('error', () => failUpload(createMalformedError('The multipart body is malformed')));

    function failIfIncomplete(): void {
      if (!request.readableEnded) {
        failUpload(createMalformedError('The connection closed before the body ended'));
      }
    }
    request.on('close', failIfIncomplete);
    if (request.destroyed) {
      failIfIncomplete();
    } else {
      request.pipe(parser);
    }
  });
}

/**
 * Runs `handleUpload`, and then discards whatever it left unread, up to the size limit. Phones read
 * a reply only after sending the whole body, so an earlier refusal would reach them as a reset.
 */
export async function receiveMultipartUpload<Result>(
  request: IncomingMessage,
  handleUpload: (upload: MultipartUpload) => Promise<Result>,
  limit = DEFAULT_LIMIT,
): Promise<Result> {
  const upload = await openMultipartUpload(request, limit);
  try {
    return await handleUpload(upload);
  } finally {
    // A failure of the discarded content does not change the reply.
    await finished(upload.content.resume()).catch(() => undefined);
  }
}
