// Compiles both phone bundles to Hermes bytecode, which fails on syntax that the engine refuses.
import { spawnSync } from 'node:child_process';

// React Native ships the compiler for macOS, Windows and x64 Linux.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler)
  console.warn('Hermes has no compiler for this computer: the syntax is unchecked.');

const command = [
  ...'scripts/expo.mjs export --platform android --platform ios'.split(' '),
  ...['--source-maps', '--output-dir', 'dist/phones'],
  ...(hasCompiler ? [] : ['--no-bytecode']),
];
process.exit(spawnSync(process.execPath, command, { stdio: 'inherit' }).status ?? 1);
