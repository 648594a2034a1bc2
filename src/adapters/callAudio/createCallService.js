import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

const NOTIFICATION_OPTIONS = {
  taskName: 'call',
  taskTitle: 'Call in progress',
  taskDesc: 'Tap to return to Pledgeline',
  // The expo-notifications plugin in app.config.js generates this resource.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
};
/** Android drops the request if the app has just left the foreground, and the library does not report that. */
const START_TIMEOUT_MS = 5000;

/** Android throws a native exception for the `microphone` type if the permission is missing. */
async function getServiceType(isListener) {
  if (isListener) return 'mediaPlayback';
  const isGranted = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  return isGranted ? 'microphone' : 'mediaPlayback';
}

/** Resolves once the service is in the foreground: Android kills an app that stops it before then. */
function startService(foregroundServiceType) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, START_TIMEOUT_MS);
    function finishStart() {
      clearTimeout(timer);
      resolve();
    }
    function runUntilStopped() {
      finishStart();
      return new Promise(() => {});
    }
    // Without the service, the call still works for as long as the app is on screen.
    BackgroundService.start(runUntilStopped, { ...NOTIFICATION_OPTIONS, foregroundServiceType }).catch(
      finishStart,
    );
  });
}

/**
 * The Android foreground service that keeps a call's audio and timers running under the screen lock.
 * iOS needs only the `audio` background mode in app.config.js.
 */
export function createCallService() {
  let lastChangePromise = Promise.resolve();

  function enqueueChange(applyChange) {
    if (Platform.OS === 'android') lastChangePromise = lastChangePromise.then(applyChange, applyChange);
  }

  return {
    start: ({ isListener }) => enqueueChange(async () => startService([await getServiceType(isListener)])),
    stop: () => enqueueChange(() => BackgroundService.stop()),
  };
}
