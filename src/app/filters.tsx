export { FiltersScreen as default } from '@/components/campgrounds/FiltersScreen';
