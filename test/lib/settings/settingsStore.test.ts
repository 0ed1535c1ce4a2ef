import { createSettingsStore } from '@/lib/settings/settingsStore';

import { createFakeKeyValueStore } from '../../fakes/keyValueStore';

test('settings are restored after a restart', async () => {
  const storage = createFakeKeyValueStore();
  createSettingsStore(storage).getState().setUnitSystem('metric');

  const restartedStore = createSettingsStore(storage);
  await restartedStore.persist.rehydrate();

  expect(restartedStore.getState()).toMatchObject({
    unitSystem: 'metric',
    themePreference: 'system',
  });
});
