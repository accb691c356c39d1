import * as KeepAwake from 'expo-keep-awake';

export function useKeepAwake() {
  // Deactivation rejects if Android has already destroyed the activity.
  KeepAwake.useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
