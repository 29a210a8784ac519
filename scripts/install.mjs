// Installs the dependencies if they are missing or older than the lockfile.
import { execSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

const changedAt = (path) => (existsSync(path) ? statSync(path).mtimeMs : 0);
const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt === 0 || installedAt < changedAt('package-lock.json')) {
  // `npm pack` leaves the lockfile out of a tarball.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, { stdio: ['ignore', 2, 2] });
}
