import { upperFirst } from "es-toolkit";
import { ref } from "lit-html/directives/ref.js";
import { formatAmount } from "../../contract/words/numbers.js";
import { dotted } from "../../contract/words/results.js";
import { attachments } from "./attachments.js";
import { cancelForm, directiveForm, messageForm } from "./driverForms.js";
import { couplingLine, refuelLine, statusLine } from "./driverLines.js";
import { clockMark, mapLink, tierBadge, when } from "./marks.js";
import { newestOf } from "./paging.js";
import { box, card, facts, html, line, list, notice, row } from "./parts.js";
import { sketch } from "./sketch.js";
import { badge, empty, muted, paragraph, strong } from "./texts.js";

const ROWS_SHOWN = 50;

/** One of the driver's lists, newest first. */
const pagedLines = (driver, name, draw) => {
	const [shown, more] = newestOf(name, driver[name].toReversed(), ROWS_SHOWN);
	if (shown.length === 0) return empty(`No ${name} yet.`);
	return [list(shown.map(one => draw(one, driver))), more];
};

const bubble = ({ from, text, attachmentIds, position, sentAt, readAt }, files) => {
	const progress = readAt ? `read ${when(readAt)}` : "not read yet";
	const content = [
		paragraph(text),
		position && paragraph(["Position ", mapLink(position)]),
		attachments(attachmentIds, files, "Attached picture"),
		muted(dotted(upperFirst(from), when(sentAt), from === "dispatcher" && progress)),
	];
	return html`<li class="inset entry ${from}">${content}</li>`;
};

const thread = ({ messages, files }) => {
	if (messages.length === 0) return empty("No messages yet.");
	const [shown, more] = newestOf("messages", messages.toReversed());
	const showNewest = element => {
		if (!element || element.dataset.newest === shown[0].id) return;
		element.dataset.newest = shown[0].id;
		queueMicrotask(() => (element.scrollTop = element.scrollHeight));
	};
	const bubbles = shown.toReversed().map(message => bubble(message, files));
	return html`<div
		class="thread"
		role="log"
		aria-label="Thread"
		tabindex="0"
		${ref(showNewest)}
	>
		${more}${list(bubbles, "entry")}
	</div>`;
};

const directiveLine = (directive, driver) => {
	const { id, stationName, maxLitres, validUntil, cancelled } = directive;
	const refuel = driver.refuels.find(one => one.directiveId === id && !one.removal);
	const isOver = cancelled || new Date(validUntil) < new Date();
	const ending = refuel
		? badge("green", `Followed ${when(refuel.at)}`)
		: isOver && badge("grey", cancelled ? "Cancelled" : "Expired");
	return line(
		muted(`until ${when(validUntil)}`),
		strong(dotted(stationName, `up to ${formatAmount(maxLitres, "L")}`)),
		ending || cancelForm(driver.id, directive),
	);
};

const whereabouts = ({ lastPosition, positions }) => {
	if (!lastPosition) return empty("No position yet.");
	const { at, speedKmh } = lastPosition;
	const speed = speedKmh >= 0 && `${Math.round(speedKmh)} km/h`;
	const trail = { driven: [{ points: positions }] };
	const pin = { ...positions.at(-1), tone: "blue" };
	return [
		facts({ Place: mapLink(lastPosition), Time: when(at), Speed: speed }),
		clockMark(lastPosition),
		sketch(`The last ${positions.length} positions`, trail, [pin]),
	];
};

export const driverView = ({ driver }) => {
	const toTheDriver = [
		card("Messages", thread(driver), messageForm(driver.id)),
		card(
			"Refuel directives",
			driver.tier === "basic" &&
				notice("amber", "This driver's basic plan has no directives, so none is sent."),
			driver.directives.length > 0 && pagedLines(driver, "directives", directiveLine),
			directiveForm(driver.id),
		),
	];
	const fromTheDriver = [
		card("Last position", whereabouts(driver)),
		card("Statuses", pagedLines(driver, "statuses", statusLine)),
		card("Refuels", pagedLines(driver, "refuels", refuelLine)),
		card("Couplings", pagedLines(driver, "couplings", couplingLine)),
	];
	const rights = `${driver.allowRouteReject ? "May" : "May not"} reject transports`;
	return [
		row(html`<h2>${driver.name}</h2>`, tierBadge(driver.tier), muted(rights)),
		box("columns", box("stack", toTheDriver), box("stack", fromTheDriver)),
	];
};
