import { useEffect, useState } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, State } from "react-native-gesture-handler";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { FIXED, FONT } from "../../context/theme.js";
import { PAD } from "../../device/signatureImage.js";
import { useMoment } from "../../hooks/useMoment.js";

const UNTIL_THE_FINGER_LIFTS_MS = 2000;

const within = (value, max) => Math.round(Math.min(max, Math.max(0, value)) * 10) / 10;

// The line back to its own start makes a single point show as a dot.
const pathOf = stroke => `M${stroke[0]}L${stroke.join("L")}`;

const Ink = ({ strokes }) => (
	<Path
		d={strokes.map(pathOf).join("")}
		fill="none"
		stroke={FIXED.ink}
		strokeWidth={4}
		strokeLinecap="round"
		strokeLinejoin="round"
	/>
);

// Touches come faster than renders, so the stroke under the finger is kept outside React.
const createStroke = show => {
	let points = [];
	return {
		add: point => {
			points = [...points, point];
			show([points]);
		},
		finish: () => {
			const finished = points;
			points = [];
			show([]);
			return finished;
		},
	};
};

/** Android takes a stroke from the screen's edge for its back gesture: it cuts it off, and then goes back. */
const useBackGuard = () => {
	const [wasCutOff, setCutOff] = useMoment(UNTIL_THE_FINGER_LIFTS_MS);
	useEffect(() => {
		if (!wasCutOff || Platform.OS !== "android") return undefined;
		return BackHandler.addEventListener("hardwareBackPress", () => true).remove;
	}, [wasCutOff]);
	return setCutOff;
};

/** Keep it out of any ScrollView, which would compete for the finger. */
export const SignaturePad = ({ width, hint, isLocked, strokes, onStroke }) => {
	const [drawing, setDrawing] = useState([]);
	const [stroke] = useState(() => createStroke(setDrawing));
	const setCutOff = useBackGuard();
	const scale = PAD.width / width;

	const extend = ({ x, y }) =>
		stroke.add([within(x * scale, PAD.width), within(y * scale, PAD.height)]);
	const finish = ({ state }) => {
		setCutOff(state === State.CANCELLED);
		const points = stroke.finish();
		if (points.length > 0 && !isLocked) onStroke(points);
	};
	const pen = Gesture.Pan()
		.withTestId("pen")
		.enabled(!isLocked)
		.runOnJS(true)
		.minDistance(0)
		.maxPointers(1)
		.onBegin(extend)
		.onUpdate(extend)
		.onFinalize(finish);

	return (
		<GestureDetector gesture={pen}>
			<View
				accessible
				role="img"
				aria-label="Signature pad"
				aria-disabled={isLocked}
				collapsable={false}
				style={[styles.pad, { width, height: PAD.height / scale }]}
			>
				<Svg
					width="100%"
					height="100%"
					viewBox={`0 0 ${PAD.width} ${PAD.height}`}
					style={styles.paper}
				>
					<Path
						d="M40 250H560"
						stroke={FIXED.guide}
						strokeWidth={2}
						strokeDasharray="8 8"
					/>
					<SvgText
						x={40}
						y={292}
						fontFamily={FONT.regular}
						fontSize={28}
						fill={FIXED.hint}
					>
						{hint}
					</SvgText>
					<Ink strokes={strokes} />
					<Ink strokes={drawing} />
				</Svg>
			</View>
		</GestureDetector>
	);
};

const styles = StyleSheet.create({
	pad: {
		backgroundColor: FIXED.paper,
		borderColor: FIXED.guide,
		borderTopWidth: 1.5,
		overflow: "hidden",
	},
	paper: { pointerEvents: "none" },
});
