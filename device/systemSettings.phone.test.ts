jest.mock('expo-intent-launcher', () => ({}));

test.each([
  [30, false],
  [31, true],
  [32, true],
  [33, false],
  [37, false],
])('at API level %i, exact alarms have a setting to open: %s', (version, hasSetting) => {
  jest.isolateModules(() => {
    const { Platform } = require('react-native');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const { openAlarms } = require('./systemSettings').systemSettings;
    expect(openAlarms !== undefined).toBe(hasSetting && Platform.OS === 'android');
  });
});
