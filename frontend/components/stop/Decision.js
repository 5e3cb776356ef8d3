import { useAction } from "../../hooks/useAction.js";
import { useSession } from "../../hooks/useSession.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { REASONS } from "../../utils/words/reasons.js";
import { Banner } from "../Banner.js";
import { Button, Buttons } from "../Button.js";
import { SheetButton } from "../Sheet.js";
import { ReasonSheet } from "../tasks/Reason.js";

const TWICE_AS_WIDE = { flexGrow: 2 };

/** Accept, and Reject where the driver may. */
export const Decision = ({ transportId, onAccepted }) => {
	const { driver } = useSession();
	const { acceptTransport, rejectTransport } = useTransportVerbs();
	const action = useAction();

	const accept = () =>
		action.run(async () => {
			await acceptTransport(transportId);
			onAccepted?.();
		});
	const askWhy = close => (
		<ReasonSheet
			title="Why reject it?"
			choices={REASONS.reject}
			draftKey={DRAFT.reject(transportId)}
			confirm={{ label: "Reject transport", tone: "red" }}
			onSave={(why, { id }) => rejectTransport({ id, transportId, ...why })}
			onClose={close}
		/>
	);

	return (
		<>
			{action.error && <Banner tone="red" title={action.error} />}
			<Buttons>
				{driver?.allowRouteReject && (
					<SheetButton tone="red" label="Reject">
						{askWhy}
					</SheetButton>
				)}
				<Button label="Accept" icon="checkmark" onPress={accept} style={TWICE_AS_WIDE} />
			</Buttons>
		</>
	);
};
