import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/server-paths';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a management command with the development settings, and exits if it fails. */
export function runManagementCommand(command: string, output: 'inherit' | 'pipe' = 'inherit') {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage("The server's packages are missing: run poetry -C server install.");
  }
  const { status, stdout } = spawnSync(
    PYTHON_PATH,
    ['manage.py', command, '--settings', 'dev.settings'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['inherit', output, 'inherit'],
      encoding: 'utf8',
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  return stdout;
}

/** The shell command that starts the API from the server directory. */
export function getApiCommand(host: string, port: number): string {
  const options = `--host ${host} --port ${port} --no-access-log --no-proxy-headers --log-level warning`;
  return `DJANGO_SETTINGS_MODULE=dev.settings .venv/bin/python -m uvicorn config.asgi:application ${options} --ws-max-size 65536 --timeout-graceful-shutdown 1`;
}
