import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { omit } from "es-toolkit";
import {
	createContext,
	useContext,
	useEffect,
	useEffectEvent,
	useId,
	useLayoutEffect,
	useState,
} from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

/*
 * Not a Modal. On iOS, one that closes together with a picker can stay over the app for good.
 * On Android it closes when its list clips it, and has no keyboard for a field that it opens with.
 */

const SetLayers = createContext(null);
const IsOverlaid = createContext(false);

export const useIsOverlaid = () => useContext(IsOverlaid);

/** Draws each Overlay within it above all of its children. */
export const OverlayHost = ({ children }) => {
	const [layers, setLayers] = useState({});
	const isOverlaid = Object.keys(layers).length > 0;
	return (
		<SetLayers value={setLayers}>
			{/* Flattening this view would mount the whole navigator anew. */}
			<View collapsable={false} aria-hidden={isOverlaid} style={styles.app}>
				<IsOverlaid value={isOverlaid}>{children}</IsOverlaid>
			</View>
			{Object.values(layers)}
		</SetLayers>
	);
};

/** Its children keep their screen's navigation, but no other context from below the host. */
export const Overlay = ({ label, onClose, children }) => {
	const id = useId();
	const setLayers = useContext(SetLayers);
	const navigation = useContext(NavigationContext);
	const route = useContext(NavigationRouteContext);
	const close = useEffectEvent(() => {
		onClose();
		return true;
	});

	const layer = (
		<View
			key={id}
			role="dialog"
			aria-label={label}
			onAccessibilityEscape={onClose}
			style={StyleSheet.absoluteFill}
		>
			<NavigationContext value={navigation}>
				<NavigationRouteContext value={route}>{children}</NavigationRouteContext>
			</NavigationContext>
		</View>
	);
	useLayoutEffect(() => setLayers(layers => ({ ...layers, [id]: layer })));

	useLayoutEffect(() => {
		// The layer would not hear of a keyboard that is already up.
		Keyboard.dismiss();
		return () => setLayers(layers => omit(layers, [id]));
	}, [id, setLayers]);

	useEffect(
		() => BackHandler.addEventListener("hardwareBackPress", () => close()).remove,
		[],
	);
	return null;
};

const styles = StyleSheet.create({
	app: { flex: 1 },
});
