import { useTachoSnapshots } from "../../hooks/useVehicle.js";
import { formatWhen } from "../../utils/words/format.js";
import { isStale, limitsReached } from "../../utils/rules/tachograph.js";
import { Banner } from "../Banner.js";

// After a rest of this length, an old reading says nothing of the limits.
const OUTDATED_MS = 45 * 60 * 1000;

export const LimitBanners = ({ now }) => {
	const latest = useTachoSnapshots().at(-1);
	if (!latest || now - Date.parse(latest.at) > OUTDATED_MS) return null;
	return limitsReached(latest).map(({ id, title, body }) => (
		<Banner
			key={id}
			tone="red"
			icon="alarm-outline"
			title={title}
			lines={[body, isStale(latest, now) && `As of ${formatWhen(latest.at, now)}.`]}
		/>
	));
};
