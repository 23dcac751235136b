import {
  createJsonReply,
  matchesPath,
  NOT_FOUND_REPLY,
  type PathPattern,
  type Reply,
} from './http';

export interface OverrideList {
  /**
   * Rewrites the GET responses of `path` until the returned function is called. `transform` receives
   * a copy of the body, or undefined for a 404, and returns the new body, or undefined for a 404.
   */
  overrideResponse<Body>(path: PathPattern, transform: (body: Body) => unknown): () => void;
  clearOverrides(): void;
  applyOverrides(path: string, reply: Reply): Reply;
}

export function createOverrideList(): OverrideList {
  const overrides = new Set<{ pattern: PathPattern; transform: (body: never) => unknown }>();
  return {
    overrideResponse(pattern, transform) {
      const override = { pattern, transform };
      overrides.add(override);
      return () => overrides.delete(override);
    },
    clearOverrides: () => overrides.clear(),
    applyOverrides(path, reply) {
      const matches = [...overrides].filter(({ pattern }) => matchesPath(pattern, path));
      if (matches.length === 0 || (reply.status !== 200 && reply.status !== 404)) return reply;
      const body = matches.reduce<unknown>(
        (current, { transform }) => transform(current as never),
        reply.status === 200 ? JSON.parse(reply.body) : undefined,
      );
      return body === undefined ? NOT_FOUND_REPLY : createJsonReply(200, body);
    },
  };
}
