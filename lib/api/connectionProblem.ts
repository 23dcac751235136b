import { getFailureKind } from './apiError';

/** A failure as the user is told about it. */
export type ConnectionProblem = 'offline' | 'updating' | 'notFound' | 'failed';

export function getConnectionProblem(error: unknown): ConnectionProblem {
  switch (getFailureKind(error)) {
    case 'network':
      return 'offline';
    case 'unavailable':
    case 'invalidResponse':
      return 'updating';
    case 'notFound':
      return 'notFound';
    default:
      return 'failed';
  }
}
