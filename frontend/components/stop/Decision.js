import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useSession } from "../../hooks/useSession.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { REASONS } from "../../utils/words/reasons.js";
import { Banner } from "../Banner.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Line } from "../Layout.js";
import { ReasonSheet } from "../tasks/Reason.js";

const TWICE_AS_WIDE = { ...SHARE_WIDTH, flexGrow: 2 };

/** Accept, and Reject where the driver may. */
export const Decision = ({ transportId, onAccepted }) => {
	const { driver } = useSession();
	const { acceptTransport, rejectTransport } = useTransportVerbs();
	const action = useAction();
	const [rejecting, setRejecting] = useState(false);

	const accept = () =>
		action.run(async () => {
			await acceptTransport(transportId);
			onAccepted?.();
		});

	return (
		<>
			{action.error && <Banner tone="red" title={action.error} />}
			<Line wrap>
				{driver?.allowRouteReject && (
					<Button
						tone="red"
						label="Reject"
						onPress={() => setRejecting(true)}
						style={SHARE_WIDTH}
					/>
				)}
				<Button label="Accept" icon="checkmark" onPress={accept} style={TWICE_AS_WIDE} />
			</Line>
			{rejecting && (
				<ReasonSheet
					title="Why reject it?"
					choices={REASONS.reject}
					draftKey={DRAFT.reject(transportId)}
					confirm={{ label: "Reject transport", tone: "red" }}
					onSave={(why, { id }) => rejectTransport({ id, transportId, ...why })}
					onClose={() => setRejecting(false)}
				/>
			)}
		</>
	);
};
