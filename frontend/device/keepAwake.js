import { useKeepAwake } from "expo-keep-awake";

// Letting go rejects if the lock was never given, or the activity has gone.
const OPTIONS = { suppressDeactivateWarnings: true };

export const useScreenAwake = () => useKeepAwake(undefined, OPTIONS);
