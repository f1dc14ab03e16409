import type { HttpsFunction } from 'firebase-functions/https';

const MAX_BODY_DEPTH = 32;

function isDecodable(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depth >= MAX_BODY_DEPTH || '@type' in value) return false;
  return Object.values(value).every((child) => isDecodable(child, depth + 1));
}

/**
 * firebase-functions decodes a body before the handler runs. On a `@type` key or very deep nesting it throws, logs
 * the data and answers with an internal error. Such a body is emptied first, which it refuses as `invalid-argument`.
 */
export function refuseUndecodableBodies<Handler extends HttpsFunction>(handler: Handler): Handler {
  // A proxy keeps the deployment metadata that is attached to the handler.
  return new Proxy(handler, {
    apply(target, _thisArgument, [request, response]: Parameters<HttpsFunction>) {
      if (!isDecodable(request.body)) request.body = {};
      return target(request, response);
    },
  });
}
