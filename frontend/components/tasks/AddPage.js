import { useNavigation } from "@react-navigation/native";
import { greatest } from "d3-array";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { byTime } from "../../../contract/apply/order.js";
import { LIMITS } from "../../../contract/limits.js";
import { findingsAt, isBlocked, isOpen } from "../../../contract/rules/results.js";
import { rulesOf } from "../../../contract/taskKinds/kinds.js";
import { SPACE } from "../../context/theme.js";
import { taskParams } from "../../utils/routes.js";
import { Icon } from "../Icon.js";
import { guardTap } from "../tapGuard.js";
import { Tappable } from "../Tappable.js";
import { Text } from "../Text.js";

/** The photo task, if the last thing saved at the stop is its photo and it has room for more. */
const justPhotographed = stop => {
	const last = greatest(findingsAt(stop), (a, b) => byTime("doneAt")(a.result, b.result));
	const hasRoom =
		last?.task &&
		rulesOf(last.task).input === "photos" &&
		!isBlocked(last.result) &&
		last.result.mediaIds.length < LIMITS.filesPerRecord;
	return hasRoom && !stop.departedAt && !isOpen(last.task) ? last.task : undefined;
};

/** The way back to a photo that has just saved itself. In the header, it takes no room from what follows. */
export const AddPage = ({ stopKey, stop, shownTaskId }) => {
	const navigation = useNavigation();
	const task = justPhotographed(stop);
	const isOffered = Boolean(task) && task.id !== shownTaskId;
	const press = useLatestCallback(() =>
		guardTap(() =>
			navigation.navigate("Task", { ...taskParams(stopKey, task), addsPage: true }),
		),
	);
	useEffect(() => {
		if (!isOffered) return undefined;
		const headerRight = () => (
			<Tappable aria-label="Add page" onPress={press} style={styles.button}>
				<Icon name="camera-outline" tone="blue" />
				<Text variant="strong" tone="blue" maxFontSizeMultiplier={1.2}>
					Add page
				</Text>
			</Tappable>
		);
		navigation.setOptions({ headerRight });
		return () => navigation.setOptions({ headerRight: undefined });
	}, [navigation, press, isOffered]);
	return null;
};

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		paddingHorizontal: SPACE.md,
	},
});
