import { group } from "d3-array";
import { stopTitle, transportTitle } from "../../../contract/words/results.js";
import { countOf } from "./countOf.js";

const transportRoute = ({ id }) => ({
	name: "Transport",
	params: { transportId: id },
});

const KINDS = {
	transport: {
		noun: "new transport",
		listRoute: { name: "Transports", params: { tab: "new" } },
		describe: ({ transport }) => ({
			title: `New transport: ${transportTitle(transport)}`,
			body: `${stopTitle(transport.stops[0])} · ${countOf(transport.stops.length, "stop")}`,
			summary: "New transport",
			route: transportRoute(transport),
		}),
	},
	change: {
		noun: "changed transport",
		listRoute: { name: "Home" },
		describe: ({ transport, lines }) => {
			const summary = transport.withdrawnAt ? "Transport withdrawn" : "Transport changed";
			return {
				title: `${summary}: ${transportTitle(transport)}`,
				body: lines[0],
				summary,
				route: transportRoute(transport),
			};
		},
	},
	message: {
		noun: "new message",
		listRoute: { name: "Messages" },
		describe: ({ message }) => ({
			title: "New message from dispatch",
			body: message.text || (message.position ? "A position" : "A file"),
			summary: "New message",
			route: KINDS.message.listRoute,
		}),
	},
	directive: {
		noun: "refuel directive",
		listRoute: { name: "Refuel", params: { tab: "directives" } },
		describe: ({ directive }) => ({
			title: `Refuel at ${directive.stationName}`,
			body: `Up to ${directive.maxLitres} litres`,
			summary: "Refuel directive",
			route: KINDS.directive.listRoute,
		}),
	},
};

/** One alert for any amount of news. */
export const describeNews = news => {
	if (news.length === 1) return KINDS[news[0].kind].describe(news[0]);
	const groups = [...group(news, one => one.kind)];
	return {
		title: groups
			.map(([kind, alike]) => countOf(alike.length, KINDS[kind].noun))
			.join(", "),
		body: "From dispatch",
		summary: `${news.length} updates`,
		route: groups.length === 1 ? KINDS[news[0].kind].listRoute : { name: "Home" },
	};
};
