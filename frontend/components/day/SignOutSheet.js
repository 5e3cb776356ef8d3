import { useOutboxCounts } from "../../hooks/useOutbox.js";
import { useSession } from "../../hooks/useSession.js";
import { describeOutbox } from "../../utils/words/outboxWords.js";
import { Banner } from "../Banner.js";
import { ConfirmSheet } from "../Sheet.js";

export const SignOutSheet = ({ onClose }) => {
	const { signOut } = useSession();
	const { delivery, title, detail } = describeOutbox(useOutboxCounts());
	return (
		<ConfirmSheet
			title="Sign out?"
			text="You go off duty, and your position is no longer sent."
			confirm={{ label: "Sign out now", tone: "red" }}
			onConfirm={signOut}
			onClose={onClose}
		>
			{delivery !== "sent" && (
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
