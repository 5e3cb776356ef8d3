import { partition, upperFirst } from "es-toolkit";
import { repeat } from "lit-html/directives/repeat.js";
import { printableCode } from "../../contract/codes/codesMatch.js";
import { indexById } from "../../contract/indexById.js";
import { dotted } from "../../contract/words/results.js";
import { field } from "./forms.js";
import { tierBadge, transportBadge, when } from "./marks.js";
import { newestOf } from "./paging.js";
import { box, html, list, row } from "./parts.js";
import { askFor } from "./refresh.js";
import { linkTo } from "./route.js";
import { state } from "./state.js";
import { badge, empty, muted, strong } from "./texts.js";

const CELSIUS = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
	signDisplay: "negative",
});

const section = (title, all, draw, emptyText, more) => {
	const item = one => html`<li>${draw(one)}</li>`;
	const items = repeat(all, ({ id }) => id, item);
	return html`<section>
		<h2 class="label">${title}</h2>
		${all.length > 0 ? list(items, "card") : empty(emptyText)}${more}
	</section>`;
};

const heading = (text, ...marks) => row(strong(text, "grow"), marks);

const link = (href, ...content) =>
	html`<a href=${href} aria-current=${href === location.hash && "page"}>${content}</a>`;

const vehicleCard = ({ plate, tacho, sensors }) => {
	const isDemo = [tacho, ...sensors].some(one => one?.demo);
	const readings = sensors.map(({ sensor, celsius, at }) =>
		dotted(`${sensor} ${CELSIUS.format(celsius)} °C`, when(at)),
	);
	if (tacho) readings.unshift(dotted(upperFirst(tacho.state), when(tacho.at)));
	const text = readings.join("\n") || "No readings";
	return box("", heading(plate, isDemo && badge("grey", "Demo data")), muted(text));
};

const matchLine = ({ text, stopNumber }) =>
	stopNumber &&
	html`<p class="small">Stop ${stopNumber}: <bdi>${printableCode(text)}</bdi></p>`;

const fleet = ({ transports, drivers, vehicles, unread }, found) => {
	const [driverById, newest] = [drivers, transports].map(indexById);
	const hasWritten = new Set(unread.map(({ driverId }) => driverId));

	// What was found may be some seconds old.
	const transportLink = ({ matches, ...listed }) => {
		const transport = newest.get(listed.id) ?? listed;
		const { id, reference = id, driverId, stopsDone, stopCount } = transport;
		return link(
			linkTo("transport", id),
			heading(reference, transportBadge(transport)),
			muted(
				dotted(driverById.get(driverId)?.name, `${stopsDone} of ${stopCount} stops done`),
			),
			matches?.map(matchLine),
		);
	};
	const driverLink = ({ id, name, tier }) =>
		link(
			linkTo("driver", id),
			heading(name, hasWritten.has(id) && badge("red", "Unread"), tierBadge(tier)),
			muted(`Signs in as ${id}`),
		);

	const [shown, more] = newestOf("transports", transports);
	const [writers, others] = partition(drivers, ({ id }) => hasWritten.has(id));
	return [
		writers.length > 0 && section("New messages", writers, driverLink),
		found
			? section(
					"Found",
					found.transports,
					transportLink,
					"No transport has that reference, place or label.",
					found.more && muted("There are more. Type more to find another."),
				)
			: section("Transports", shown, transportLink, "None yet. Send the sample.", more),
		section("Drivers", others, driverLink, "No other drivers."),
		section("Vehicles", vehicles, vehicleCard, "No vehicles."),
	];
};

const SEARCH = {
	type: "search",
	placeholder: "Reference, place or label",
	maxLength: 200,
	autocomplete: "off",
	oninput: ({ target }) => askFor({ query: target.value.trim() }),
};

export const overview = () =>
	html`<nav class="stack" aria-label="Transports and drivers">
		<a class="button main" href="#send">New transport</a>
		${field("Find a transport", SEARCH)}
		${state.overview && fleet(state.overview, state.found)}
	</nav>`;
