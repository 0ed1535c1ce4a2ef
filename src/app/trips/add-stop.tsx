export { AddStopScreen as default } from '@/components/trips/AddStopScreen';
