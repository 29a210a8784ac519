const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  const isWebView = platform === 'web' && name === 'react-native-webview';
  const target = isWebView ? '@10play/react-native-web-webview' : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
