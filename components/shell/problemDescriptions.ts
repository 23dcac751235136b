import type { StatusTone } from '@/constants/colorThemes';
import type { ConnectionProblem } from '@/lib/api/connectionProblem';

interface ProblemDescription {
  title: string;
  message: string;
  icon: string;
  tone: StatusTone;
}

export const PROBLEM_DESCRIPTIONS: Record<ConnectionProblem, ProblemDescription> = {
  offline: {
    title: 'Offline',
    message: 'This will load as soon as you’re connected again.',
    icon: 'plane',
    tone: 'neutral',
  },
  updating: {
    title: 'The game is updating',
    message: 'This can take up to an hour after a deadline. Armband keeps trying.',
    icon: 'arrows-rotate',
    tone: 'neutral',
  },
  notFound: {
    title: 'Not found',
    message: 'The official game doesn’t list this any more.',
    icon: 'magnifying-glass',
    tone: 'error',
  },
  failed: {
    title: 'Couldn’t load',
    message: 'The official game refused the request.',
    icon: 'triangle-exclamation',
    tone: 'error',
  },
};
