import type { Page } from '@playwright/test';

/** Every key and value of localStorage and IndexedDB, as one string to search. */
export async function dumpBrowserStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** The path of every file in the origin's private file system. */
export function listBrowserFiles(page: Page) {
  return page.evaluate(async () => {
    const paths: string[] = [];
    const directories = [{ path: '', handle: await navigator.storage.getDirectory() }];
    for (const directory of directories) {
      for await (const [name, handle] of directory.handle.entries()) {
        const path = `${directory.path}/${name}`;
        if (handle instanceof FileSystemDirectoryHandle) directories.push({ path, handle });
        else paths.push(path);
      }
    }
    return paths;
  });
}
