export { AlertListScreen as default } from '@/components/moderation/AlertListScreen';
