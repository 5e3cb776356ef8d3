import { formatWhen } from "../../../contract/words/times.js";
import { useTachoSnapshots } from "../../hooks/useVehicle.js";
import { isStale, limitsReached } from "../../utils/rules/tachograph.js";
import { Banner } from "../Banner.js";

export const LimitBanners = ({ now }) => {
	const snapshots = useTachoSnapshots(now);
	const latest = snapshots.at(-1);
	return limitsReached(snapshots, now).map(({ id, title, body }) => (
		<Banner
			key={id}
			tone="red"
			icon="alarm-outline"
			title={title}
			lines={[body, isStale(latest, now) && `As of ${formatWhen(latest.at, now)}.`]}
		/>
	));
};
