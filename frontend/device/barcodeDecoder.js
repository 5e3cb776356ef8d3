// The phones' decoders are part of expo-camera. Only the browser has one to set up.
