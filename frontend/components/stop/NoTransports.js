import { useConnection } from "../../hooks/useOutbox.js";
import { EmptyState } from "../EmptyState.js";

const ASKING = {
	icon: "cloud-download-outline",
	title: "Asking dispatch…",
	hint: "Your transports show here in a moment.",
};

const NO_ANSWER = {
	icon: "cloud-offline-outline",
	title: "No answer from dispatch yet",
	hint: "Your transports show here as soon as the phone gets through.",
};

/** Says that there are none only once dispatch has said so. */
export const NoTransports = ({ title, hint }) => {
	const { hasFetchedAll, offline, fetchError } = useConnection();
	if (hasFetchedAll) return <EmptyState icon="cube-outline" title={title} hint={hint} />;
	return <EmptyState {...(offline || fetchError ? NO_ANSWER : ASKING)} />;
};
