import { useWindowDimensions } from "react-native";

/** A font size or line height that follows the user's text size, as a phone's do by themselves. */
export const scalable = size => size;

export const useTextScale = () => useWindowDimensions().fontScale;
