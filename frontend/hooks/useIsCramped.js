import { useWindowDimensions } from "react-native";
import { useTextScale } from "../device/textSize.js";

const ROOMY_WIDTH = 270;

/** True when large text on a narrow phone leaves no room for icons beside the words. */
export const useIsCramped = () =>
	useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
