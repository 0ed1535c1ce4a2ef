export { DestinationSearchScreen as default } from '@/components/guidance/DestinationSearchScreen';
