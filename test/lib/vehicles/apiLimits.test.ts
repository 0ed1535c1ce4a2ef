import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { MAINTENANCE_LIMITS } from '@/lib/maintenance/formSchemas';
import { MAX_RV_NAME_LENGTH, MEASUREMENT_RANGES } from '@/lib/vehicles/rvForm';

const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components;

test('the RV form has the API’s limits', () => {
  const ranges = Object.entries(MEASUREMENT_RANGES).map(([name, [minimum, maximum]]) => [
    name,
    { minimum, maximum },
  ]);

  expect(schemas.RvProfileRequest.properties).toMatchObject({
    ...Object.fromEntries(ranges),
    name: { maxLength: MAX_RV_NAME_LENGTH },
  });
});

test('the maintenance forms have the API’s limits', () => {
  const { name, notes, intervalDays, intervalKm } = schemas.NewMaintenanceTaskRequest.properties;

  expect(MAINTENANCE_LIMITS).toEqual({
    nameLength: name.maxLength,
    notesLength: notes.maxLength,
    intervalDays: intervalDays.maximum,
    intervalKm: intervalKm.maximum,
    costCents: schemas.NewServiceLogRequest.properties.costCents.maximum,
  });
});
