export { MapScreen as default } from '@/components/campgrounds/browse/MapScreen';
