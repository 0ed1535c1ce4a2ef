export { TripOverviewScreen as default } from '@/components/trips/TripOverviewScreen';
