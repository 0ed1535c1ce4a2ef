export { TicketQueueScreen as default } from '@/components/moderation/TicketQueueScreen';
