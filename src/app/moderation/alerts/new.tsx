export { NewAlertScreen as default } from '@/components/moderation/NewAlertScreen';
