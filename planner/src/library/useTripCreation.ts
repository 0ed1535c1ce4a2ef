import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createTrip } from '@/lib/trips/api';
import type { TripContent } from '@/lib/trips/types';

import { useAccount } from '../app/account';
import { api, createUuid } from '../app/browser';
import { getTripHref, navigateTo } from '../app/navigation';
import { showToast } from '../ui/Toast';

/** Stores content as a new trip, and opens it. */
export function useTripCreation() {
  const { t } = useTranslation('planner');
  const { storeTrip } = useAccount();
  return useMutation({
    mutationFn: (content: TripContent) => createTrip(api, createUuid(), content),
    async onSuccess(trip) {
      await storeTrip(trip);
      navigateTo(getTripHref(trip.id));
    },
    onError: () => showToast(t('requestFailed')),
  });
}
