/** Formats 1 and 2 share this layout, and differ only in their cache pages. */
export const KEY_LAYOUT_VERSION = 1;

/** Every key that belongs to an account starts with this prefix; deleting the account removes them all. */
export function getAccountPrefix(uid: string): string {
  return `bootnotes/v${KEY_LAYOUT_VERSION}/${uid}/`;
}

export function getQueuePrefix(uid: string): string {
  return `${getAccountPrefix(uid)}queue/`;
}

/** Returns the uid in `key`, or null when it is not a queue's key. */
export function parseQueueUid(key: string): string | null {
  const [, , uid] = key.split('/');
  return uid !== undefined && key.startsWith(getQueuePrefix(uid)) ? uid : null;
}

export function getCachePrefix(uid: string): string {
  return `${getAccountPrefix(uid)}cache/`;
}
