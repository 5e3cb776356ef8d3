import { printableCode } from "../../contract/codes/codesMatch.js";
import { dotted } from "../../contract/words/results.js";
import { el } from "./dom.js";
import { newestOf } from "./paging.js";
import {
	badge,
	capitalised,
	empty,
	muted,
	row,
	tierBadge,
	transportBadge,
	when,
} from "./parts.js";
import { linkTo } from "./route.js";

const CELSIUS = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
	signDisplay: "negative",
});

const group = (title, items, emptyText, more) =>
	el(
		"section",
		{},
		el("h2", { class: "label" }, title),
		items.length > 0
			? el(
					"ul",
					{},
					items.map(item => el("li", {}, item)),
				)
			: empty(emptyText),
		more,
	);

const heading = (text, mark) => row(el("strong", { class: "grow" }, text), mark);

const sensorLine = ({ sensor, celsius, at }) =>
	muted(dotted(`${sensor} ${CELSIUS.format(celsius)} °C`, when(at)));

const vehicleItem = ({ plate, tacho, sensors }) =>
	el(
		"div",
		{},
		heading(
			plate,
			[tacho, ...sensors].some(reading => reading?.demo) && badge("grey", "Demo data"),
		),
		tacho && muted(dotted(capitalised(tacho.state), when(tacho.at))),
		sensors.map(sensorLine),
		!tacho && sensors.length === 0 && muted("No readings"),
	);

const matchLine = ({ text, stopNumber }) =>
	stopNumber &&
	el("p", { class: "small" }, `Stop ${stopNumber}: `, el("bdi", {}, printableCode(text)));

export const drawOverview = ({ transports, drivers, vehicles, unread, hash, found }) => {
	const link = (href, ...content) =>
		el("a", { href, "aria-current": href === hash && "page" }, content);
	const nameOf = id => drivers.find(driver => driver.id === id)?.name;

	const hasWritten = new Set(unread.map(({ driverId }) => driverId));

	const transportItem = transport =>
		link(
			linkTo("transport", transport.id),
			heading(transport.reference ?? transport.id, transportBadge(transport)),
			muted(
				dotted(
					nameOf(transport.driverId),
					`${transport.stopsDone} of ${transport.stopCount} stops done`,
				),
			),
			transport.matches?.map(matchLine),
		);
	const driverItem = driver =>
		link(
			linkTo("driver", driver.id),
			heading(driver.name, [
				hasWritten.has(driver.id) && badge("red", "Unread"),
				tierBadge(driver),
			]),
			muted(`Signs in as ${driver.id}`),
		);

	const [shown, more] = newestOf("transports", transports);
	const writers = drivers.filter(driver => hasWritten.has(driver.id));
	return [
		writers.length > 0 && group("New messages", writers.map(driverItem)),
		found
			? group(
					"Found",
					found.transports.map(transportItem),
					"No transport has that reference, place or label.",
					found.more && muted("These are the newest. Type more to find an older one."),
				)
			: group("Transports", shown.map(transportItem), "None yet. Send the sample.", more),
		group(
			"Drivers",
			drivers.filter(driver => !hasWritten.has(driver.id)).map(driverItem),
			"No other drivers.",
		),
		group("Vehicles", vehicles.map(vehicleItem), "No vehicles."),
	];
};
