import type { ReactElement } from 'react';

export default function TransfersRoute(): ReactElement | null {
  return null;
}
