import {ApiError} from '@finalka/domain/api/errors';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {finished} from 'node:stream';

const MAX_TOTAL_UPLOAD_BYTES = 16 * 1024 * 1024;
/** Keeps one slow sender from holding the whole allowance. */
const MAX_USER_UPLOAD_BYTES = MAX_TOTAL_UPLOAD_BYTES / 2;

interface Upload {
  userId: string | undefined;
  byteCount: number;
}

function sumBytes(uploads: Upload[]): number {
  return uploads.reduce((sum, {byteCount}) => sum + byteCount, 0);
}

/** Returns a hook that bounds the memory of large bodies: it rejects a request before its body is read. */
export function createUploadLimit(): (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<void> {
  const activeUploads = new Set<Upload>();
  return async ({actor, headers, routeOptions}, reply) => {
    const upload = {
      userId: actor?.userId,
      // A chunked body declares no length.
      byteCount: Math.min(
        Number(headers['content-length'] ?? Infinity),
        routeOptions.bodyLimit,
      ),
    };
    const uploads = [...activeUploads, upload];
    if (
      sumBytes(uploads.filter(({userId}) => userId === upload.userId)) >
      MAX_USER_UPLOAD_BYTES
    ) {
      throw new ApiError('rate_limited');
    }
    if (sumBytes(uploads) > MAX_TOTAL_UPLOAD_BYTES) {
      throw new ApiError('service_unavailable');
    }
    activeUploads.add(upload);
    finished(reply.raw, () => activeUploads.delete(upload));
  };
}
