import { useEffect } from "react";
import { View } from "react-native";
import { world } from "../hardware.js";

export const Modal = ({ visible = true, children }) => {
	useEffect(() => {
		if (!visible) return undefined;
		const { run } = world;
		run.openModals++;
		return () => void run.openModals--;
	}, [visible]);
	return visible ? <View>{children}</View> : null;
};
