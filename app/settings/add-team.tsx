export { AddTeamScreen as default } from '@/components/settings/AddTeamScreen';
