import { NativeModules, View } from "react-native";

if (!NativeModules.RNMBXModule)
	throw new Error("@rnmapbox/maps native code not available.");

let token;
let sendsTelemetry = true;

export const StyleURL = { Street: "street", Dark: "dark" };

export const setAccessToken = async text => {
	token = await text;
};

export const setTelemetryEnabled = isOn => {
	if (!token) throw new Error("A hidden map was made with no token.");
	sendsTelemetry = isOn;
};

export const MapView = props => {
	if (!token) throw new Error("A map was made with no token.");
	return <View testID="mapbox" {...props} sendsTelemetry={sendsTelemetry} />;
};

export const Camera = props => <View testID="mapbox-camera" {...props} />;
export const ShapeSource = props => <View testID={`mapbox-${props.id}`} {...props} />;
export const LineLayer = () => null;
export const CircleLayer = () => null;
export const SymbolLayer = () => null;
