import { groupReasons, listSuggestedFacts } from '@/lib/moderation/describeItems';

import { buildCampground } from '../../fakes/api/directoryBuilders';
import { buildSuggestion } from '../../fakes/api/moderationBuilders';

test('repeated reasons are counted', () => {
  expect(groupReasons(['Spam', 'Rude', 'Spam'])).toEqual(['Spam (2)', 'Rude']);
});

test('a correction lists only what changes, with the current length', () => {
  const correction = buildSuggestion({
    campground: buildCampground({ maxSiteLengthM: 12.192 }),
    addedDiscounts: ['goodSam'],
    removedAmenities: ['pool'],
    maxSiteLengthM: 18.288,
  });

  expect(listSuggestedFacts(correction, 'imperial')).toEqual([
    { label: 'Add', value: 'Good Sam' },
    { label: 'Remove', value: 'Pool' },
    { label: 'Longest site', value: '60′, was 40′' },
  ]);
});
