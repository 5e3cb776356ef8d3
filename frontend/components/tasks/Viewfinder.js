import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED, RADIUS, SPACE } from "../../context/theme.js";
import { themedStyles } from "../../context/ThemeContext.js";
import { Scanner, useCameraAccess } from "../../device/Scanner.js";
import { useCloserHint } from "../../hooks/useCloserHint.js";
import { Badge } from "../Badge.js";
import { Button } from "../Button.js";
import { CameraBanner } from "../day/PermissionBanners.js";

/** `{works, denied, onError}` for a Viewfinder. A camera that won't start counts as denied. */
export const useCamera = () => {
	const { state } = useCameraAccess();
	const [broken, setBroken] = useState(false);
	return {
		works: state === "granted" && !broken,
		denied: state === "denied" || broken,
		onError: () => setBroken(true),
	};
};

/** The camera's view with a torch. `tone` colours its frame, to confirm or warn. */
export const Viewfinder = ({ camera, onCode, tone, style }) => {
	const styles = useStyles();
	const isFocused = useIsFocused();
	const [torch, setTorch] = useState(false);
	const hint = useCloserHint();
	if (camera.denied) return null;

	return (
		<View style={[styles.view, style]}>
			{camera.works && isFocused && (
				<Scanner
					torch={torch}
					onCode={(code, symbology) => {
						hint.seen();
						onCode(code, symbology);
					}}
					onUnseen={hint.unseen}
					onError={camera.onError}
					style={StyleSheet.absoluteFill}
				/>
			)}
			<View
				style={[
					styles.aim,
					{ borderColor: FIXED.aim[tone] ?? FIXED.onFill },
					tone && styles.aimLit,
				]}
			/>
			{hint.isShown && (
				<View role="alert" style={styles.hint}>
					<Badge icon="scan-outline" tone="amber" label="Move closer to one label" />
				</View>
			)}
			<Button
				iconOnly
				icon={torch ? "flashlight" : "flashlight-outline"}
				label={torch ? "Torch off" : "Torch on"}
				tone={torch ? undefined : "grey"}
				onPress={() => setTorch(!torch)}
				style={styles.torch}
			/>
		</View>
	);
};

/** A small view in a form. The camera is asked for as it is shown. `instead` is the way on without it. */
export const CodeCamera = ({ onCode, instead }) => {
	const styles = useStyles();
	const camera = useCamera();
	if (camera.denied) return <CameraBanner instead={instead} />;
	return <Viewfinder camera={camera} onCode={onCode} style={styles.small} />;
};

const useStyles = themedStyles(({ card }) => ({
	view: { backgroundColor: FIXED.viewfinder, overflow: "hidden" },
	small: { height: 200, borderRadius: RADIUS.control },
	aim: {
		flex: 1,
		margin: SPACE.xxl,
		borderRadius: RADIUS.card,
		borderWidth: 2,
		pointerEvents: "none",
	},
	aimLit: { borderWidth: 8 },
	hint: {
		position: "absolute",
		top: SPACE.sm,
		alignSelf: "center",
		borderRadius: RADIUS.tile,
		backgroundColor: card,
	},
	torch: {
		position: "absolute",
		right: SPACE.sm,
		bottom: SPACE.sm,
		borderRadius: RADIUS.button,
		backgroundColor: card,
	},
}));
