import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { recordedStops } from "../../../contract/rules/recordedStops.js";
import { standingResults } from "../../../contract/rules/results.js";
import { describeWhose, listGoods } from "../../../contract/words/onBoard.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { leftOversByStop } from "../../utils/rules/cargoRules.js";
import { Badges } from "../Badge.js";
import { Banner } from "../Banner.js";
import { Row, RowGroup } from "../Row.js";
import { ConfirmSheet } from "../Sheet.js";
import { PhotoGrid } from "../tasks/Photos.js";
import { SyncMark } from "./SyncMark.js";

const NAMED_STOPS = 4;

/* With `stopId`, each of these is about that stop's goods alone. */

export const OnBoard = ({ transport, stopId }) => {
	const navigation = useNavigation();
	const left = leftOversByStop(transport, usePhoneNow(), stopId);
	if (left.length === 0) return null;
	const lines = left
		.slice(0, NAMED_STOPS)
		.map(
			({ stop, goods }) => `${describeWhose(stop)}: ${listGoods(goods, transport, stop)}`,
		);
	const params = {
		transportId: transport.id,
		stopId: left[0].stop.id,
		ofAllStops: !stopId,
	};
	return (
		<Banner
			icon="cube-outline"
			title="Still on board"
			lines={[...lines, left.length > NAMED_STOPS && "And more, for other stops"]}
			action={{
				label: "Left it somewhere",
				onPress: () => navigation.navigate("LeaveGoods", params),
			}}
		/>
	);
};

export const GoodsLeft = ({ transport, stopId }) => {
	const { takeBackLeaving } = useTransportVerbs();
	const [opened, setOpened] = useState(null);
	const leavings = recordedStops(transport)
		.filter(({ stop }) => stop.id === (stopId ?? stop.id))
		.flatMap(({ stop }) => standingResults(stop.goodsLeft).map(left => ({ stop, left })));
	const takeBack = ({ stop, left }) =>
		takeBackLeaving({ transportId: transport.id, stopId: stop.id }, left);
	return (
		<>
			<RowGroup label="Left somewhere">
				{leavings.map(({ stop, left }) => (
					<Row
						key={left.id}
						icon="cube-outline"
						tone="grey"
						title={left.where}
						detail={listGoods(left.goods, transport, stop)}
						onPress={() => setOpened({ stop, left })}
					>
						<Badges>
							<SyncMark recordId={left.id} />
						</Badges>
					</Row>
				))}
			</RowGroup>
			{opened && (
				<ConfirmSheet
					title={`Not left at ${opened.left.where}?`}
					text="The goods then count as on board again. Dispatch sees that you took it back."
					confirm={{ label: "Yes, take it back", tone: "red" }}
					onConfirm={() => takeBack(opened)}
					onClose={() => setOpened(null)}
				>
					<PhotoGrid pictures={opened.left.mediaIds.map(id => ({ media: { id } }))} />
				</ConfirmSheet>
			)}
		</>
	);
};
