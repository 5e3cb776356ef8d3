import assert from "node:assert/strict";
import { receiptHtml } from "../proof/receipt.js";
import { statementOf, timesToSign } from "../proof/statement.js";
import { findingsAt } from "../rules/results.js";
import { dayWith } from "./goodsDay.js";

const NAMES = { driver: () => "Anna Roth", vehicle: id => id };

const plain = text => text.replaceAll("\u00a0", " ");

/** A day of `goodsDay.js` whose signatures keep their statement, as the phone's do. */
export const proofDay = (...stops) => {
	const day = dayWith(...stops.map(stop => ({ timeZone: "Europe/Berlin", ...stop })));
	const at = id => {
		const transport = day.transport();
		return { transport, stop: transport.stops.find(one => one.id === id) };
	};
	const stored = (id, options) => statementOf(at(id).transport, at(id).stop, options);
	return {
		...day,
		at,
		statement: (id, options) => stored(id, options).map(plain),
		signAt: (id, { now, statuses = [], ...fields } = {}) => {
			const { stop } = at(id);
			const times = now && timesToSign(stop, statuses, now);
			return day.answer(stop.tasks.find(({ kind }) => kind === "signature").id, {
				signerName: "D. Aydin",
				mediaIds: ["ink"],
				language: stop.language,
				statement: stored(id, { times }),
				covers: findingsAt(stop).map(({ result }) => result.id),
				...fields,
			});
		},
		receipt: (id, options) =>
			receiptHtml({ ...at(id), pictures: new Map(), names: NAMES, ...options }),
	};
};

export const textOf = html =>
	html
		.replace(/^[^]*<body[^>]*>|[\u2068\u2069]/g, "")
		.replace(/<[^>]*>/g, " ")
		.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
		.replace(/\s+/g, " ");

export const readsInOrder = (html, ...parts) => {
	let rest = textOf(html);
	for (const part of parts) {
		assert.ok(rest.includes(part), `"${part}" is not in: ${rest}`);
		rest = rest.slice(rest.indexOf(part) + part.length);
	}
};
