import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { transportTitle } from "../../contract/words/results.js";
import { formatSpan } from "../../contract/words/times.js";
import { Banner } from "../components/Banner.js";
import { PeriodPicker } from "../components/day/PeriodPicker.js";
import { SensorCard } from "../components/day/SensorCard.js";
import { EmptyState } from "../components/EmptyState.js";
import { Row } from "../components/Row.js";
import { Screen } from "../components/Screen.js";
import { Text } from "../components/Text.js";
import { printHtml } from "../device/printer.js";
import { useAction } from "../hooks/useAction.js";
import { useNow } from "../hooks/useNow.js";
import { useSession } from "../hooks/useSession.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { useTemperatures } from "../hooks/useTemperatures.js";
import { useTransports } from "../hooks/useTransports.js";
import { usePlateOf } from "../hooks/useVehicle.js";
import { hasStarted } from "../utils/rules/carriage.js";
import { periodOf } from "../utils/rules/temperatures.js";
import { isOffer, needsDriver } from "../utils/rules/transportRules.js";
import { temperatureReportHtml } from "../utils/words/temperatureReport.js";
import { truckNote } from "../utils/words/temperatureWords.js";

// Seen from 1970, no day is today.
const WITH_DATES = 0;

const wasTaken = transport => !isOffer(transport) && transport.status !== "rejected";

const Leg = ({ leg: { plate, from, to, note, sensors } }) => (
	<>
		<Row icon="truck" tone="blue" title={plate} detail={formatSpan(from, to, WITH_DATES)}>
			{note && <Text variant="small">{note}</Text>}
		</Row>
		{sensors.length === 0 && (
			<EmptyState
				icon="thermometer-outline"
				title="No readings"
				hint="None arrived from this truck for this period."
			/>
		)}
		{sensors.map(sensor => (
			<SensorCard key={sensor.sensor} sensor={sensor} period={{ from, to }} />
		))}
	</>
);

export const TemperatureScreen = () => {
	const now = useNow();
	const action = useAction();
	const { driver, vehicle } = useSession();
	const plateOf = usePlateOf();
	const { statuses } = useStatuses();
	const transports = useTransports().filter(wasTaken).reverse();
	const [picked, setPicked] = useState(() => {
		const running = transports.find(one => needsDriver(one, now) && hasStarted(one));
		return running ? { kind: "transport", transportId: running.id } : { kind: "today" };
	});

	const transport = transports.find(({ id }) => id === picked.transportId);
	const choice = picked.transportId && !transport ? { kind: "today" } : picked;
	const period = periodOf(
		{ ...choice, transport },
		{ statuses, vehicleId: vehicle.id, now },
	);
	const readings = useTemperatures(period?.legs ?? [], choice, now);
	const legs = readings.legs?.map((leg, index) => ({
		...leg,
		plate: plateOf(leg.vehicleId),
		note: truckNote(period, index),
	}));

	const hasReadings = legs?.some(({ sensors }) => sensors.length > 0);
	const print = () =>
		action.run(() =>
			printHtml(temperatureReportHtml({ transport, period, legs, driver, now })),
		);

	return (
		<Screen
			next={hasReadings && { label: "Print", icon: "print-outline", onPress: print }}
			error={action.error}
		>
			<PeriodPicker {...{ transports, choice, period, now }} onChange={setPicked} />
			{transport && <Text variant="heading">{transportTitle(transport)}</Text>}
			{!period && (
				<EmptyState
					icon="thermometer-outline"
					title="Not started"
					hint="A transport's report begins at its first arrival."
				/>
			)}
			{readings.loading && (
				<ActivityIndicator aria-label="Fetching readings" size="large" />
			)}
			{readings.error && (
				<Banner
					title="These readings are not on the phone"
					lines={[readings.error, "This vehicle's last 7 days work without signal."]}
					action={{ label: "Try again", onPress: readings.retry }}
				/>
			)}
			{legs?.map((leg, index) => (
				<Leg key={index} leg={leg} />
			))}
		</Screen>
	);
};
