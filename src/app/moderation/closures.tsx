export { ClosedParkListScreen as default } from '@/components/moderation/ClosedParkListScreen';
