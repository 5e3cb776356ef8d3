import { formatMinutes } from "../../contract/words/numbers.js";
import { formatWhen } from "../../contract/words/times.js";
import { startOfDay, startOfWeek } from "../../contract/words/zones.js";
import { Badge, Badges } from "../components/Badge.js";
import { Card } from "../components/Card.js";
import { LimitBanners } from "../components/day/LimitBanners.js";
import { TACHO_STATES, TachoBars } from "../components/day/TachoBars.js";
import { EmptyState, NotInPlan } from "../components/EmptyState.js";
import { Figure } from "../components/Fact.js";
import { Line } from "../components/Layout.js";
import { Screen } from "../components/Screen.js";
import { Detail } from "../components/Text.js";
import { useNow } from "../hooks/useNow.js";
import { useIsPaid } from "../hooks/useSession.js";
import { useTachoSnapshots } from "../hooks/useVehicle.js";
import { isStale, remainingMinutes } from "../utils/rules/tachograph.js";

const shown = minutes => (minutes === undefined ? "Unknown" : formatMinutes(minutes));

const Remaining = ({ snapshot, now }) => {
	const { untilBreak, day, week } = remainingMinutes(snapshot, now);
	return (
		<Card>
			<Badges>
				<Badge icon="speedometer-outline" {...TACHO_STATES[snapshot.state]} />
				{isStale(snapshot, now) && (
					<Badge icon="warning-outline" tone="amber" label="Stale" />
				)}
				{snapshot.demo && <Badge icon="flask-outline" tone="grey" label="Demo data" />}
				<Detail>Read {formatWhen(snapshot.at, now)}</Detail>
			</Badges>
			<Figure label="Next break due in" value={shown(untilBreak)} />
			<Line wrap>
				<Figure variant="title" label="Left today" value={shown(day)} />
				<Figure variant="title" label="Left this week" value={shown(week)} />
			</Line>
			{!snapshot.driverId && (
				<Detail>These are the truck’s hours, whoever drove it. Yours may differ.</Detail>
			)}
		</Card>
	);
};

const Readings = () => {
	const now = useNow();
	const snapshots = useTachoSnapshots(now);
	if (snapshots.length === 0) {
		return (
			<EmptyState
				icon="speedometer-outline"
				title="No data"
				hint="No reading for you has arrived from this vehicle's tachograph."
			/>
		);
	}
	return (
		<>
			<LimitBanners now={now} />
			<Remaining snapshot={snapshots.at(-1)} now={now} />
			<TachoBars label="Today" from={startOfDay(now)} snapshots={snapshots} now={now} />
			<TachoBars
				label="This week, from Monday"
				from={startOfWeek(now)}
				snapshots={snapshots}
				now={now}
			/>
		</>
	);
};

export const TachographScreen = () => (
	<Screen>
		{useIsPaid() ? <Readings /> : <NotInPlan feature="Tachograph data comes" />}
	</Screen>
);
