import { useEffect, useState } from "react";
import { activityName } from "../../../contract/words/states.js";
import { useOutboxCounts, useOutboxVerbs } from "../../hooks/useOutbox.js";
import { useSession } from "../../hooks/useSession.js";
import { useShift, useStatuses } from "../../hooks/useStatuses.js";
import { describeOutbox } from "../../utils/words/outboxWords.js";
import { Banner } from "../Banner.js";
import { SwitchRow } from "../ChoiceRows.js";
import { ConfirmSheet } from "../Sheet.js";

export const SignOutSheet = ({ onClose }) => {
	const { signOut } = useSession();
	const { sendNow } = useOutboxVerbs();
	const { current } = useStatuses();
	const { isOffDuty, isShiftHere } = useShift();
	const [choice, setChoice] = useState();
	const offDuty = choice ?? isShiftHere;
	const { syncState, title, detail } = describeOutbox(useOutboxCounts());

	// Another phone may have opened a status since the last fetch.
	useEffect(() => {
		sendNow();
	}, [sendNow]);

	return (
		<ConfirmSheet
			title="Sign out?"
			text="This phone no longer sends your position."
			confirm={{ label: "Sign out now", tone: "red" }}
			onConfirm={() => signOut({ offDuty })}
			onClose={onClose}
		>
			{!isOffDuty && (
				<SwitchRow
					title="Go off duty"
					detail={
						current &&
						!isShiftHere &&
						`${activityName(current.activity)} may be running on another phone.`
					}
					value={offDuty}
					onChange={setChoice}
				/>
			)}
			{(syncState === "pending" || syncState === "failed") && (
				<Banner
					title={title}
					lines={[
						detail,
						"What can't be sent now stays on this phone, and goes out when you sign in here again.",
					]}
				/>
			)}
		</ConfirmSheet>
	);
};
