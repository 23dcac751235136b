import { matchesPath, type PathPattern, type ReceivedRequest } from './http';

export interface RequestLog {
  requests: ReceivedRequest[];
  /** Returns the function to call when the response has finished. */
  addRequest(request: ReceivedRequest): () => void;
  findRequests(path: PathPattern, method?: string): ReceivedRequest[];
  getMaxConcurrentRequestCount(path: PathPattern): number;
  clearRequests(): void;
}

export function createRequestLog(): RequestLog {
  const requests: ReceivedRequest[] = [];
  const openRequests = new Set<ReceivedRequest>();
  const openRequestsAtArrival: ReceivedRequest[][] = [];
  return {
    requests,
    addRequest(request) {
      requests.push(request);
      openRequests.add(request);
      openRequestsAtArrival.push([...openRequests]);
      return () => openRequests.delete(request);
    },
    findRequests: (path, method) =>
      requests.filter(
        (request) => matchesPath(path, request.path) && (!method || request.method === method),
      ),
    getMaxConcurrentRequestCount: (path) =>
      openRequestsAtArrival
        .map((group) => group.filter((request) => matchesPath(path, request.path)).length)
        .reduce((max, count) => Math.max(max, count), 0),
    clearRequests() {
      requests.length = 0;
      openRequestsAtArrival.length = 0;
    },
  };
}
