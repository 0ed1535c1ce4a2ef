import { router } from 'expo-router';

import type { Campground } from '@/lib/campgrounds/types';

export function openCampground({ id }: Campground): void {
  router.push(`/campgrounds/${id}`);
}

export function openCampgroundForm(
  { id }: Campground,
  form: 'review' | 'tip' | 'correction',
): void {
  router.push(`/campgrounds/${id}/${form}`);
}

export function openRoutePreview({ lat, lng, name }: Campground): void {
  router.push({ pathname: '/route-preview', params: { lat, lng, label: name } });
}

export function openAddToTrip({ id, lat, lng, name }: Campground): void {
  router.push({ pathname: '/trips/add-stop', params: { campgroundId: id, lat, lng, label: name } });
}
