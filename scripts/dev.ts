/** Starts the API, Celery and the app. With --phone, the app is the production entry and the API listens on the LAN. */
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = 8000;
const APP_PORT = 8081;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

const isPhone = process.argv.includes('--phone');
const apiUrl = String(process.env.PUBLIC_URL ?? `http://${isPhone ? findLanAddress() : 'localhost'}:${API_PORT}`);
const env = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
  PUBLIC_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
};

const preparation = spawnSync('.venv/bin/python', ['manage.py', 'prepare_database', '--seed'], {
  cwd: 'backend',
  env,
  stdio: 'inherit',
});
if (preparation.error) {
  console.error('backend/.venv is missing. Install the server packages first: poetry -C backend install');
}
if (preparation.status !== 0) {
  process.exit(1);
}
mkdirSync('backend/var', { recursive: true });

console.log(`
  App          ${isPhone ? `exp://${findLanAddress()}:${APP_PORT}` : `http://localhost:${APP_PORT}`}
  API          ${apiUrl}/api/v1
  Back office  ${apiUrl}/admin/
  Test logins  backend/dev/README.md
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: 'backend',
      env,
      command: `.venv/bin/uvicorn config.asgi:application --host ${isPhone ? '0.0.0.0' : '127.0.0.1'} --port ${API_PORT} --reload --reload-dir config --reload-dir setka --reload-dir dev --log-level warning`,
    },
    {
      name: 'tasks',
      cwd: 'backend',
      env,
      command:
        '.venv/bin/celery --quiet --app config worker --pool threads --concurrency 4 --beat --schedule var/celerybeat',
    },
    { name: 'app', cwd: isPhone ? 'frontend' : 'frontend/dev', env, command: `expo start --port ${APP_PORT}` },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
