export { TripEditorScreen as default } from '@/components/trips/TripEditorScreen';
