import { partition, upperFirst } from "es-toolkit";
import { repeat } from "lit-html/directives/repeat.js";
import { printableCode } from "../../contract/codes/codesMatch.js";
import { indexById } from "../../contract/indexById.js";
import { dotted } from "../../contract/words/results.js";
import { labelled } from "./forms.js";
import { newestOf } from "./paging.js";
import {
	badge,
	box,
	empty,
	html,
	muted,
	row,
	strong,
	tierBadge,
	transportBadge,
	when,
} from "./parts.js";
import { linkTo } from "./route.js";
import { askFor, state } from "./state.js";

const CELSIUS = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
	signDisplay: "negative",
});

const section = (title, list, draw, emptyText, more) => {
	const items = repeat(
		list,
		({ id }) => id,
		one => html`<li>${draw(one)}</li>`,
	);
	return html`<section>
		<h2 class="label">${title}</h2>
		${
			list.length > 0
				? html`<ul>
						${items}
					</ul>`
				: empty(emptyText)
		}${more}
	</section>`;
};

const heading = (text, ...marks) => row(strong(text, "grow"), marks);

const link = (href, ...content) =>
	html`<a href=${href} aria-current=${href === location.hash && "page"}>${content}</a>`;

const vehicleCard = ({ plate, tacho, sensors }) =>
	box(
		"",
		heading(
			plate,
			[tacho, ...sensors].some(one => one?.demo) && badge("grey", "Demo data"),
		),
		tacho && muted(dotted(upperFirst(tacho.state), when(tacho.at))),
		sensors.map(({ sensor, celsius, at }) =>
			muted(dotted(`${sensor} ${CELSIUS.format(celsius)} °C`, when(at))),
		),
		!tacho && sensors.length === 0 && muted("No readings"),
	);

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
	const driverLink = driver =>
		link(
			linkTo("driver", driver.id),
			heading(
				driver.name,
				hasWritten.has(driver.id) && badge("red", "Unread"),
				tierBadge(driver),
			),
			muted(`Signs in as ${driver.id}`),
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

const searchField = html`<input
	type="search"
	placeholder="Reference, place or label"
	maxlength="200"
	autocomplete="off"
	@input=${({ target }) => askFor({ query: target.value.trim() })}
/>`;

export const overview = () =>
	html`<nav aria-label="Transports and drivers">
		<a class="button main" href="#send">New transport</a>
		${labelled("Find a transport", searchField)}
		${state.overview && box("stack", fleet(state.overview, state.found))}
	</nav>`;
