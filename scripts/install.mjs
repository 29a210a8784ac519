// Installs the dependencies if they are missing or older than the lockfile or a patch.
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';

const changedAt = (path) => (existsSync(path) ? statSync(path).mtimeMs : 0);
const installedAt = changedAt('node_modules/.package-lock.json');
const inputs = ['package-lock.json', ...readdirSync('patches').map((name) => `patches/${name}`)];

if (installedAt === 0 || inputs.some((path) => installedAt < changedAt(path))) {
  // `npm pack` leaves the lockfile out of a tarball.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, { stdio: ['ignore', 2, 2] });
}
