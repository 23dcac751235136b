import type { ReactElement } from 'react';

export function WidgetTeamRow(): ReactElement | null {
  return null;
}
