export { AppStack as default } from '@/components/shell/AppStack';

/** Puts the league list below a league that a link opens on a cold start. */
export const unstable_settings = { anchor: 'index' };
