import { useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { isOpen } from "../../contract/results.js";
import { Banner } from "../components/Banner.js";
import { endsOfGroup, Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { GoneScreen } from "../components/stop/GoneScreen.js";
import { Notices } from "../components/stop/Notices.js";
import { StopCard } from "../components/stop/StopCard.js";
import { StopExceptions } from "../components/stop/StopExceptions.js";
import { StopFooter } from "../components/stop/StopFooter.js";
import { TaskRow } from "../components/stop/TaskRow.js";
import { SectionLabel } from "../components/Text.js";
import { usePlace } from "../hooks/usePlace.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import { useTransport } from "../hooks/useTransports.js";
import { ROUTE, taskParams } from "../utils/routes.js";
import { stopAt } from "../utils/rules/transportRules.js";
import { countOf } from "../utils/words/format.js";
import { describeProblem, transportTitle } from "../utils/words/transportWords.js";

const NAMED_PROBLEMS = 5;

const Problems = ({ stop }) => {
	const { problems, changedAfterSigning } = stop;
	const more = problems.length - NAMED_PROBLEMS;
	return (
		<>
			{problems.length > 0 && (
				<Banner
					title={countOf(problems.length, "problem")}
					lines={[
						...problems
							.slice(0, NAMED_PROBLEMS)
							.map(problem => describeProblem(stop, problem)),
						more > 0 && `And ${more} more below`,
					]}
				/>
			)}
			{changedAfterSigning.length > 0 && (
				<Banner
					title="Changed after signing"
					lines={[
						"Dispatch sees this. Get a new signature if the signer is still there.",
					]}
				/>
			)}
		</>
	);
};

const Checklist = ({ transport, place }) => {
	const navigation = useNavigation();
	const { transportId } = place;
	const openTask = task => navigation.navigate(ROUTE.task, taskParams(place, task));
	const stop = stopAt(transport, place);
	if (!stop) return null;

	const { tasks } = stop;
	const canWork = transport.status !== "new" && transport.status !== "rejected";
	const above = (
		<>
			<Notices transportId={transportId} />
			<StopCard transport={transport} stop={stop} />
			<Problems stop={stop} />
			{tasks.length > 0 && (
				<SectionLabel>
					Tasks · {tasks.filter(task => !isOpen(task)).length} of {tasks.length} done
				</SectionLabel>
			)}
		</>
	);
	const below = (
		<>
			{canWork && <StopExceptions stop={stop} place={place} />}
			<Row
				icon="map-outline"
				title="All stops and route"
				detail={transportTitle(transport)}
				onPress={() =>
					navigation.navigate(ROUTE.transport, { transportId }, { pop: true })
				}
			/>
		</>
	);

	return (
		<List
			grouped
			data={tasks}
			initialNumToRender={6}
			above={above}
			below={below}
			renderItem={({ item, index }) => (
				<TaskRow
					transportId={transportId}
					task={item}
					onOpen={canWork ? openTask : undefined}
					{...endsOfGroup(index, tasks.length)}
				/>
			)}
		/>
	);
};

export const StopScreen = ({ route }) => {
	useFixInAdvance();
	const place = usePlace(route);
	const transport = useTransport(place.transportId);
	// The footer answers a tap at once; the long list follows a frame later.
	const listed = useDeferredValue(transport);
	const stop = stopAt(transport, place);
	if (!stop) return <GoneScreen what="stop" transportId={place.transportId} />;
	return (
		<Frame footer={<StopFooter transport={transport} stop={stop} place={place} />}>
			<Checklist transport={listed} place={place} />
		</Frame>
	);
};
