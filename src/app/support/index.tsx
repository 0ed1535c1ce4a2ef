export { TicketListScreen as default } from '@/components/support/TicketListScreen';
