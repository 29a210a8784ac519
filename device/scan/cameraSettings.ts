export { openSettings as openCameraSettings } from 'expo-linking';
