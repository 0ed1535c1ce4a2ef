export { SavedParksScreen as default } from '@/components/campgrounds/SavedParksScreen';
