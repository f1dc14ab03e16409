// Import this module before firebase/auth, whose Node build captures the global `fetch` at import time.
const realFetch = globalThis.fetch;
let interception: { urlPattern: RegExp; respond: () => Promise<Response> } | undefined;

globalThis.fetch = (url, init) =>
  interception?.urlPattern.test(String(url)) ? interception.respond() : realFetch(url, init);

export function interceptFetch(urlPattern: RegExp, respond: () => Promise<Response>) {
  interception = { urlPattern, respond };
}

export function restoreFetch() {
  interception = undefined;
}
