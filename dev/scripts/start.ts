/** Prepares the database and starts the API, the app and the planner. `--lan` opens them to a phone. */
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/server-paths';
import {
  exitWithMessage,
  EXPO_ENVIRONMENT,
  getApiCommand,
  runManagementCommand,
} from './processes';

const apiPort = Number(process.env.API_PORT ?? 8000);
const appPort = Number(process.env.APP_PORT ?? 8081);
const plannerPort = Number(process.env.PLANNER_PORT ?? 5173);
const isLan = process.argv.includes('--lan');

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return address?.address ?? exitWithMessage('--lan needs a network interface, and none is up.');
}

/** Each extract gets its own data and database, so that invented parks never join real ones. */
function selectRegionFile(regionFile: string): void {
  const name = path.basename(regionFile).split('.')[0].replace(/\W/g, '_').toLowerCase();
  process.env.REGION_FILE = path.resolve(process.env.INIT_CWD ?? '.', regionFile);
  process.env.DATA_DIRECTORY ??= path.join(SERVER_DIRECTORY, '.data', 'extracts', name);
  process.env.DATABASE_URL ??= `postgres://localhost/rigway_${name}`;
}

if (process.env.REGION_FILE) selectRegionFile(process.env.REGION_FILE);
runManagementCommand('prepare_development');
if (process.env.REGION_FILE) {
  process.env.EXPO_PUBLIC_START_POSITION = runManagementCommand('print_start_position', 'pipe');
}

const publicHost = isLan ? getLanAddress() : 'localhost';
const bindHost = isLan ? '0.0.0.0' : '127.0.0.1';
const apiBaseUrl = `http://${publicHost}:${apiPort}`;

console.log(`
  API      ${apiBaseUrl}
  App      http://localhost:${appPort}  (a development build opens http://${publicHost}:${appPort})
  Planner  http://${publicHost}:${plannerPort}/planner/
`);

const { result } = concurrently(
  [
    { name: 'api', cwd: SERVER_DIRECTORY, command: `${getApiCommand(bindHost, apiPort)} --reload` },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${appPort} ${isLan ? '--lan' : '--localhost'}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_BASE_URL: apiBaseUrl,
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
    {
      name: 'planner',
      command: `vite planner --host ${bindHost} --port ${plannerPort} --strictPort`,
      env: { API_PORT: String(apiPort) },
    },
  ],
  { cwd: PROJECT_DIRECTORY, killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
