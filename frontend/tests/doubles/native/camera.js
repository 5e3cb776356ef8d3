import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import {
	askPermission,
	nativeCall,
	readPermission,
	VIEWFINDER,
	world,
} from "../hardware.js";

const { run } = world;

export const Camera = {
	requestCameraPermissionsAsync: nativeCall(run, () => askPermission("camera")),
	getCameraPermissionsAsync: nativeCall(run, () => readPermission("camera")),
};

export const CameraView = props => {
	const layOut = useEffectEvent(() =>
		props.onLayout?.({ nativeEvent: { layout: VIEWFINDER } }),
	);
	useEffect(() => layOut(), []);
	useEffect(() => {
		run.scanners.add(props);
		return () => void run.scanners.delete(props);
	}, [props]);
	return <View testID="camera" style={props.style} />;
};
