/** Starts the real server on a freshly seeded database of its own. */
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { getApiCommand, runManagementCommand } from '../../dev/scripts/processes';
import { SERVER_DIRECTORY } from '../../scripts/server-paths';
import { API_PORT } from './addresses';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/rigway');
databaseUrl.pathname += '_e2e';
process.env.DATABASE_URL = databaseUrl.href;

const regionName = path.basename(process.env.REGION_FILE ?? 'demo');
process.env.DATA_DIRECTORY = path.join(SERVER_DIRECTORY, '.data', 'e2e', regionName);
if (!process.env.E2E_KEEP_REGION) {
  rmSync(process.env.DATA_DIRECTORY, { recursive: true, force: true });
}

spawnSync('npm', ['run', 'build:planner'], { stdio: 'inherit' });
runManagementCommand('drop_development_database');
runManagementCommand('prepare_development');
spawnSync(getApiCommand('127.0.0.1', API_PORT), {
  cwd: SERVER_DIRECTORY,
  shell: true,
  stdio: 'inherit',
});
