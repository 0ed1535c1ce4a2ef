/** Writes server/openapi.yaml and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTypescript, { astToString } from 'openapi-typescript';

import { PROJECT_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './server-paths';

const TYPES_HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`.\n';

async function generateApiFiles(): Promise<void> {
  const schema = execFileSync(
    PYTHON_PATH,
    ['manage.py', 'spectacular', '--validate', '--fail-on-warn', '--settings', 'dev.settings'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const types = astToString(await openapiTypescript(schema, { defaultNonNullable: false }));
  const contentByPath = {
    'server/openapi.yaml': schema,
    'src/lib/api/schema.generated.ts': TYPES_HEADER + types,
  };
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale. Run npm run generate:api.`);
      process.exitCode = 1;
    }
  }
}

void generateApiFiles();
