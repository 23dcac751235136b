export { NotificationsScreen as default } from '@/components/matchDay/NotificationsScreen';
