import type { AudioFiles, DownloadedFile } from '@/services/meditations';

const CACHE_NAME = 'meditations';

function describeBlob(meditationId: string, blob: Blob): DownloadedFile {
  return { meditationId, uri: URL.createObjectURL(blob), byteCount: blob.size };
}

/** Downloads in the browser's Cache Storage. The audio's server must allow cross-origin requests. */
export const browserAudioFiles: AudioFiles = {
  async loadFiles(uid) {
    const cache = await caches.open(CACHE_NAME);
    const files: DownloadedFile[] = [];
    for (const request of await cache.keys()) {
      const [, fileUid, meditationId = ''] = new URL(request.url).pathname.split('/');
      const response = fileUid === uid && (await cache.match(request));
      if (response) files.push(describeBlob(meditationId, await response.blob()));
    }
    return files;
  },

  async downloadFile(uid, { id, audioPath }, { signal, onProgress }) {
    const { ok, status, headers, body } = await fetch(audioPath, { signal });
    if (!ok || !body) throw new Error(`download failed with HTTP status ${status}`);
    const totalByteCount = Number(headers.get('content-length'));
    let byteCount = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        if (totalByteCount > 0) onProgress(byteCount / totalByteCount);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(body.pipeThrough(progressStream), { headers }).blob();
    await (await caches.open(CACHE_NAME)).put(`/${uid}/${id}`, new Response(blob));
    return describeBlob(id, blob);
  },

  async removeFile(uid, meditationId) {
    await (await caches.open(CACHE_NAME)).delete(`/${uid}/${meditationId}`);
  },

  async removeAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
