// Used only in a browser. Fetching an object URL can copy its bytes, so the blob behind each URL is remembered.
const blobsByUrl = new Map<string, Blob>();

export function registerObjectUrl(blob: Blob, url: string = URL.createObjectURL(blob)): string {
  blobsByUrl.set(url, blob);
  return url;
}

export function releaseObjectUrl(url: string): void {
  if (blobsByUrl.delete(url)) URL.revokeObjectURL(url);
}

export async function readBlob(url: string): Promise<Blob> {
  const blob = blobsByUrl.get(url);
  if (blob) return blob;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Fetching a file failed with status=${response.status}`);
  return response.blob();
}
