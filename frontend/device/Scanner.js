import { Camera, CameraView } from "expo-camera";
import { useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";
import "./barcodeDecoder.js";
import { lifecycle } from "./lifecycle.js";

const ALL_LABELS = {
	barcodeTypes:
		"aztec codabar code39 code93 code128 datamatrix ean8 ean13 itf14 pdf417 qr upc_a upc_e".split(
			" ",
		),
};

// Android's `data` is a display value, and it sends a missing value as the text "null".
const readCode = ({ raw, data }) => [raw, data].find(text => text && text !== "null");

export const useCameraAccess = () => {
	const [state, setState] = useState("asking");

	useEffect(() => {
		const settle = asking =>
			asking.then(
				({ granted }) => setState(granted ? "granted" : "denied"),
				() => setState("denied"),
			);
		const asked = settle(Camera.requestCameraPermissionsAsync());
		// The system's question itself sends the app to the background and back.
		return lifecycle.onForeground(() =>
			asked.then(() => settle(Camera.getCameraPermissionsAsync())),
		);
	}, []);

	return { state };
};

/** Calls `onCode` many times a second while a label is in view. */
export const Scanner = ({ torch = false, onCode, onError, style }) => {
	// Android rebuilds the camera if the handler goes away.
	const handleScan = useLatestCallback(scan => {
		const code = readCode(scan);
		if (code) onCode(code);
	});

	return (
		<CameraView
			style={style}
			facing="back"
			enableTorch={torch}
			barcodeScannerSettings={ALL_LABELS}
			onBarcodeScanned={handleScan}
			onMountError={onError}
		/>
	);
};
