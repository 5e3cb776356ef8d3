import { selectUnsent } from "../../../store/selectors/outboxSelectors.js";
import { sendMessage } from "../../../store/thunks/messageThunks.js";
import { setAside } from "../../../store/thunks/recordThunks.js";

const choose = (list, n) => list[n % list.length];
const only = ["uploadMedia"];

const BROKEN_UPLOADS = [
	{ breaksAfterBytes: 30 },
	{ breaksAfterBytes: 12_000 },
	{ breaksAfterBytes: 12_000, buffers: true, delayMs: 400 },
	{ breaksAfterBytes: 50_000, delayMs: 2000 },
	{ loseReply: true, replyDelayMs: 300 },
	{ delayMs: 5000 },
];

const PROXIES = [
	{ status: 404, intercepted: true },
	{ status: 403, intercepted: true, only },
	{ status: 400, intercepted: true, only: ["sendRecords"] },
	{ status: 413, intercepted: true },
	{ status: 502 },
	{ bodyLimitBytes: 20_000 },
	{ bodyLimitBytes: 50 },
];

const forAWhile = n => n % 2 === 1 && { times: 1 + (n % 7) };

/** What the driver does about uploads and refusals. */
export const UPLOAD_WORK = {
	sendDocument: (run, a, b) =>
		run.submit(
			form => sendMessage({ ...form, text: `papers ${a}` }),
			Array(1 + (b % 3)).fill({ sizeBytes: choose([40_000, 100_000, 170_001], a) }),
		),
	setAside: (run, a) => {
		const entry = choose(run.phone.select(selectUnsent), a);
		if (entry) run.tap(setAside(entry.ids));
	},
};

export const LINK_MISHAPS = {
	breakUploads: ({ api }, a, b) =>
		api.setFault({ ...choose(BROKEN_UPLOADS, a), only, ...forAWhile(b) }),
	putProxyBetween: ({ api }, a, b) =>
		api.setFault({ ...choose(PROXIES, a), ...forAWhile(b) }),
	clearPartialUploads: ({ api }) => api.clearPartialUploads(),
};

export const LINK_WEIGHTS = { sendDocument: 3, breakUploads: 3, putProxyBetween: 2 };
