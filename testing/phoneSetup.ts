import 'react-native-gesture-handler/jestSetup';

// It binds gestures to Reanimated's UI thread, and under Jest there is none.
jest.mock('react-native-gesture-handler/src/handlers/gestures/installUIRuntimeBindings');
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');

// React Native has it on both phones, and its Jest preset leaves it out.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

// React draws again after an error, and if that works it tells only this.
globalThis.reportError = jest.fn();
