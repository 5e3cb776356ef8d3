import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { hasReceipt } from "../../../contract/proof/receipt.js";
import { formatWhen } from "../../../contract/words/times.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { useShareReceipt } from "../../hooks/useShareReceipt.js";
import { useTransports } from "../../hooks/useTransports.js";
import { ROUTE } from "../../utils/routes.js";
import { isSamePlace } from "../../utils/rules/transportRules.js";
import { lastLeftCall } from "../../utils/rules/visitTimes.js";
import { callTitle } from "../../utils/words/timeWords.js";
import { Banner } from "../Banner.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Column, Line } from "../Layout.js";
import { stopLook } from "../looks.js";
import { Row } from "../Row.js";
import { ShareReceiptButton } from "./StopFooter.js";
import { SyncMark } from "./SyncMark.js";
import { UndoSheet } from "./VisitSheets.js";

/** Departed leads on, so the stop that was just left stays at hand until the next arrival. */
export const LastStop = ({ ahead }) => {
	const navigation = useNavigation();
	const now = usePhoneNow();
	const call = lastLeftCall(useTransports(), now);
	const place = { transportId: call?.transportId, stopId: call?.stopId };
	const receipt = useShareReceipt(place);
	const [isUndoing, setUndoing] = useState(false);
	if (!call || isSamePlace(call, ahead)) return null;

	const { stop, attempt } = call;
	const { label, icon, tone } = stopLook(stop);
	const goBack = () => navigation.replace(ROUTE.stop, place);
	return (
		<Column gap="sm">
			<Row
				icon={icon}
				tone={tone}
				title={`Left ${callTitle(call)}`}
				detail={`${formatWhen(attempt.departure.at, now, stop.timeZone)} · ${label}`}
				trailing={<SyncMark {...place} />}
				onPress={goBack}
			/>
			<Line wrap gap="sm">
				{hasReceipt(stop) && <ShareReceiptButton receipt={receipt} />}
				<Button
					tone="grey"
					icon="arrow-undo-outline"
					label="Undo"
					aria-label="Undo Departed"
					onPress={() => setUndoing(true)}
					style={SHARE_WIDTH}
				/>
			</Line>
			{receipt.error && <Banner tone="red" title={receipt.error} />}
			{isUndoing && (
				<UndoSheet
					stop={stop}
					place={place}
					onUndone={goBack}
					onClose={() => setUndoing(false)}
				/>
			)}
		</Column>
	);
};
