// Reads the source maps in dist/phones, and fails if a bundle holds another platform's code.
import { readdirSync, readFileSync } from 'node:fs';

const BROWSER_ONLY = [
  '@10play/react-native-web-webview',
  '@tesseract.js-data/eng',
  'react-dom',
  'react-native-web',
  'tesseract.js',
  'tesseract.js-core',
];
const { autolinking } = JSON.parse(readFileSync('package.json', 'utf8')).expo;

function sourcesOf(platform) {
  const folder = `dist/phones/_expo/static/js/${platform}`;
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources)
    .map((source) => source.replaceAll('\\', '/'));
}

function faultsIn(platform, otherPlatform) {
  const sources = sourcesOf(platform);
  const has = (name) => sources.some((source) => source.includes(`/node_modules/${name}/`));
  // Reanimated imports its own .web files on every platform.
  const isWebTwin = (source) => !source.includes('/node_modules/') && /\.web\.\w+$/.test(source);
  // What one platform leaves unlinked, its recogniser included, is there for the other one.
  const foreign = [...BROWSER_ONLY, ...autolinking[platform].exclude];
  const own = autolinking[otherPlatform].exclude;
  return [
    ...[...foreign.filter(has), ...sources.filter(isWebTwin)].map((name) => `holds ${name}`),
    ...own.filter((name) => !has(name)).map((name) => `lacks ${name}`),
  ].map((fault) => `The ${platform} bundle ${fault}`);
}

const faults = [...faultsIn('android', 'ios'), ...faultsIn('ios', 'android')];
console.log(faults.join('\n') || 'Each phone bundle holds only its own platform code.');
process.exitCode = faults.length > 0 ? 1 : 0;
