import "./barcodeDecoder.js";
import { Camera, CameraView } from "expo-camera";
import { useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { lifecycle } from "./lifecycle.js";
import { askIfOpen } from "./permission.js";

const ALL_LABELS = {
	barcodeTypes:
		"aztec codabar code39 code93 code128 datamatrix ean8 ean13 itf14 pdf417 qr upc_a upc_e".split(
			" ",
		),
};

// Android's `data` is a display value, and it sends a missing value as the text "null".
const readCode = ({ raw, data }) => [raw, data].find(text => text && text !== "null");

// iOS gives some as Apple's ids, such as "org.iso.Code39".
const symbologyOf = ({ type }) => type?.split(".").at(-1).toLowerCase() || "unknown";

const isInView = (corners, { width, height }) => {
	const middle = axis =>
		corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
	return (
		middle("x") >= 0 && middle("x") <= width && middle("y") >= 0 && middle("y") <= height
	);
};

export const useCameraAccess = () => {
	const [state, setState] = useState("asking");

	useEffect(() => {
		const settle = asking =>
			asking.then(
				({ granted }) => setState(granted ? "granted" : "denied"),
				() => setState("denied"),
			);
		const asked = settle(
			askIfOpen(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
		);
		// The system's question itself sends the app to the background and back.
		return lifecycle.onForeground(() =>
			asked.then(() => settle(Camera.getCameraPermissionsAsync())),
		);
	}, []);

	return { state };
};

/**
 * Calls `onCode(code, symbology)` many times a second while a label is in view. The camera also decodes the
 * part of its frame that the view crops off: for a label there, it calls `onUnseen`.
 */
export const Scanner = ({ torch = false, onCode, onUnseen, onError, style }) => {
	// A browser's camera reports no layout, which suits: its corners are wrongly scaled.
	const [view, setView] = useState(null);
	// Android rebuilds the camera if the handler goes away.
	const handleScan = useLatestCallback(scan => {
		const code = readCode(scan);
		const isUnseen =
			view && scan.cornerPoints?.length > 0 && !isInView(scan.cornerPoints, view);
		if (isUnseen) onUnseen?.();
		else if (code) onCode(code, symbologyOf(scan));
	});

	return (
		<CameraView
			style={style}
			onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
			facing="back"
			enableTorch={torch}
			barcodeScannerSettings={ALL_LABELS}
			onBarcodeScanned={handleScan}
			onMountError={onError}
		/>
	);
};
