// A page loses access to a picked file on reload, so Cache Storage stands in
// for the phone's file system.
const CACHE_NAME = 'audio-files';

/** Resolves with the URI of the stored file. */
export async function storeAudioFile(blob) {
  const uri = `/audio-files/${crypto.randomUUID()}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(blob));
  return uri;
}

export async function readAudioFile(uri) {
  const response = await caches.match(uri, {cacheName: CACHE_NAME});
  if (!response) {
    throw new Error(`No audio file at ${uri}`);
  }
  return response.blob();
}

export async function deleteAudioFile(uri) {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(uri);
}
