import { el } from "./dom.js";
import {
	amount,
	badge,
	capitalised,
	dotted,
	empty,
	muted,
	row,
	tierBadge,
	transportBadge,
	when,
} from "./parts.js";
import { linkTo } from "./route.js";

const group = (title, items, emptyText) =>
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
	);

const heading = (text, mark) => row(el("strong", { class: "grow" }, text), mark);

const vehicleItem = ({ plate, tacho, temperature }) =>
	el(
		"div",
		{},
		heading(plate, (tacho?.demo || temperature?.demo) && badge("grey", "Demo data")),
		muted(
			dotted(
				tacho && capitalised(tacho.state),
				temperature && amount(temperature.celsius, "°C"),
				when((tacho ?? temperature)?.at),
			) || "No readings",
		),
	);

export const drawOverview = ({ transports, drivers, vehicles, hash }) => {
	const link = (href, ...content) =>
		el("a", { href, "aria-current": href === hash && "page" }, content);
	const nameOf = id => drivers.find(driver => driver.id === id)?.name;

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
		);
	const driverItem = driver =>
		link(
			linkTo("driver", driver.id),
			heading(driver.name, tierBadge(driver)),
			muted(`Signs in as ${driver.id}`),
		);

	return [
		group("Transports", transports.map(transportItem), "None yet. Send the sample."),
		group("Drivers", drivers.map(driverItem), "No drivers."),
		group("Vehicles", vehicles.map(vehicleItem), "No vehicles."),
	];
};
