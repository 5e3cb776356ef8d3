import { useNavigation } from "@react-navigation/native";
import { hasReceipt } from "../../../contract/proof/receipt.js";
import { formatWhen } from "../../../contract/words/times.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { useShareReceipt } from "../../hooks/useShareReceipt.js";
import { useTransports } from "../../hooks/useTransports.js";
import { isSameStop } from "../../utils/rules/transportRules.js";
import { lastLeftCall } from "../../utils/rules/visitTimes.js";
import { callTitle } from "../../utils/words/timeWords.js";
import { Banner } from "../Banner.js";
import { Buttons } from "../Button.js";
import { Column } from "../Layout.js";
import { stopLook } from "../looks.js";
import { Row } from "../Row.js";
import { SheetButton } from "../Sheet.js";
import { ShareReceiptButton } from "./StopFooter.js";
import { SyncMark } from "./SyncMark.js";
import { UndoSheet } from "./VisitSheets.js";

/** Departed leads on, so the stop that was just left stays at hand until the next arrival. */
export const LastStop = ({ ahead }) => {
	const navigation = useNavigation();
	const now = usePhoneNow();
	const call = lastLeftCall(useTransports(), now);
	const stopKey = { transportId: call?.transportId, stopId: call?.stopId };
	const receipt = useShareReceipt(stopKey);
	if (!call || isSameStop(call, ahead)) return null;

	const { stop, attempt } = call;
	const { label, icon, tone } = stopLook(stop);
	const goBack = () => navigation.replace("Stop", stopKey);
	return (
		<Column gap="sm">
			<Row
				icon={icon}
				tone={tone}
				title={`Left ${callTitle(call)}`}
				detail={`${formatWhen(attempt.departure.at, now, stop.timeZone)} · ${label}`}
				trailing={<SyncMark {...stopKey} />}
				onPress={goBack}
			/>
			<Buttons gap="sm">
				{hasReceipt(stop) && <ShareReceiptButton receipt={receipt} />}
				<SheetButton
					tone="grey"
					icon="arrow-undo-outline"
					label="Undo"
					aria-label="Undo Departed"
				>
					{close => (
						<UndoSheet stop={stop} stopKey={stopKey} onUndone={goBack} onClose={close} />
					)}
				</SheetButton>
			</Buttons>
			{receipt.error && <Banner tone="red" title={receipt.error} />}
		</Column>
	);
};
