export { ReportQueueScreen as default } from '@/components/moderation/ReportQueueScreen';
