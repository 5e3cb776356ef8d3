import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { Banner } from "../components/Banner.js";
import { Button } from "../components/Button.js";
import { EmptyState } from "../components/EmptyState.js";
import { lastDays, ofTransport, PeriodPicker } from "../components/day/PeriodPicker.js";
import { Screen } from "../components/Screen.js";
import { SensorCard } from "../components/day/SensorCard.js";
import { printHtml } from "../device/printer.js";
import { useAction } from "../hooks/useAction.js";
import { useNow } from "../hooks/useNow.js";
import { useSession } from "../hooks/useSession.js";
import { useTemperatures } from "../hooks/useTemperatures.js";
import { useTransports } from "../hooks/useTransports.js";
import { temperatureReportHtml } from "../utils/words/temperatureReport.js";
import { isOffer } from "../utils/rules/transportRules.js";
import { transportTitle } from "../utils/words/transportWords.js";

const wasTaken = transport => !isOffer(transport) && transport.status !== "rejected";

export const TemperatureScreen = () => {
	const now = useNow();
	const action = useAction();
	const { driver, vehicle, vehicles } = useSession();
	const transports = useTransports().filter(wasTaken).reverse();
	const [choice, setChoice] = useState(() => {
		const running = transports.find(
			({ status, withdrawnAt }) => status === "in_progress" && !withdrawnAt,
		);
		return running ? ofTransport(running, now) : lastDays(1, now);
	});

	const { from, to, transport } = choice;
	const vehicleId = transport?.vehicleId ?? vehicle.id;
	const { sensors, loading, error, retry } = useTemperatures(
		{ vehicleId, from, to },
		now,
	);

	const print = () =>
		action.run(() => {
			const facts = {
				Transport: transport && transportTitle(transport),
				Cargo: transport?.cargo,
				Vehicle: vehicles.find(({ id }) => id === vehicleId)?.plate ?? vehicleId,
				"Printed by": driver.name,
			};
			return printHtml(temperatureReportHtml({ facts, period: { from, to }, sensors }));
		});

	return (
		<Screen
			footer={
				sensors?.length > 0 && (
					<Button label="Print" icon="print-outline" onPress={print} />
				)
			}
			error={action.error}
		>
			<PeriodPicker
				transports={transports}
				choice={choice}
				now={now}
				onChange={setChoice}
			/>
			{loading && <ActivityIndicator aria-label="Fetching readings" size="large" />}
			{error && (
				<Banner
					title="These readings are not on the phone"
					lines={[error, "This vehicle's last 7 days work without signal."]}
					action={{ label: "Try again", onPress: retry }}
				/>
			)}
			{sensors?.length === 0 && (
				<EmptyState
					icon="thermometer-outline"
					title="No readings"
					hint="None arrived for this period. Try another."
				/>
			)}
			{sensors?.map(sensor => (
				<SensorCard key={sensor.sensor} sensor={sensor} from={from} to={to} />
			))}
		</Screen>
	);
};
