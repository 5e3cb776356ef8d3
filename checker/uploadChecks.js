import { tusEndpointOf } from "../frontend/services/httpUploads.js";
import {
	expect,
	expectUnauthorised,
	failureOf,
	lacksUnless,
	skipUnless,
} from "./expect.js";
import { newPicture, PICTURE } from "./testPhone.js";

const FIRST_PIECE_BYTES = 20;
const theRest = () => PICTURE.length;

/** A picture's upload as the app makes it, which the link breaks after the first piece. */
const beginUpload = async ({ api, token, uploadUrl }) => {
	skipUnless(uploadUrl, "It needs an uploadUrl.");
	const picture = newPicture();
	let partUrl;
	const send = (options, withToken = token) => {
		const resume = { onPartUrl: url => (partUrl = url), pieceAt: theRest, ...options };
		return api.uploadMedia(withToken, { ...picture, uploadUrl, resume });
	};

	let isBroken = false;
	const pieceAt = offset => {
		isBroken = offset > 0;
		return isBroken ? Promise.reject(new Error("Broken off")) : FIRST_PIECE_BYTES;
	};
	const failure = await failureOf(send({ pieceAt, startsWithBytes: true }));
	if (!isBroken) throw failure ?? new Error("The upload did not go by tus.");
	return { id: picture.id, partUrl, send };
};

export const uploadChecks = {
	"A refused call says why in JSON": async ({ api, token }) => {
		const failure = await failureOf(
			api.uploadMedia(token, newPicture({ id: "", ownerType: "", ownerId: "" })),
		);
		expect(
			!failure?.intercepted,
			`POST /media with no id got ${failure?.status} without {"error": "…"}. The app takes that for a proxy's answer, and retries it for ever.`,
		);
	},

	"An uploadUrl is in both answers, at the service's origin": async context => {
		const { api, token, uploadUrl } = context;
		const page = await api.fetchChanges(token, {});
		lacksUnless(
			uploadUrl || page.uploadUrl,
			"No uploadUrl is offered, so a broken upload starts again.",
		);
		const offered = { "the sign-in": uploadUrl, "/changes": page.uploadUrl };
		for (const [answer, url] of Object.entries(offered)) {
			expect(url, `The answer to ${answer} has no uploadUrl.`);
			expect(
				tusEndpointOf(api.address, url),
				`The uploadUrl of ${answer} is not at the service's origin, so the app ignores it.`,
			);
		}
	},

	"A partial upload needs a token, and is not served": async context => {
		const { id, partUrl, send } = await beginUpload(context);
		await expectUnauthorised("A new upload with no token", send({}, null));
		await expectUnauthorised(
			"Going on with an upload with no token",
			send({ partUrl }, null),
		);
		const { url, status } = await context.phone.fetchFile({ id });
		expect(status === 404, `GET ${url} of half a file got ${status}, not 404.`);
	},

	"An upload resumes, may come twice, and comes back whole": async context => {
		const { id, partUrl, send } = await beginUpload(context);
		let resumedAt;
		const pieceAt = offset => {
			resumedAt ??= offset;
			return theRest();
		};
		await send({ partUrl, pieceAt });
		expect(
			resumedAt === FIRST_PIECE_BYTES,
			`After ${FIRST_PIECE_BYTES} bytes, the upload went on at byte ${resumedAt}.`,
		);
		await send();
		await context.phone.expectFile({ id }, PICTURE);
	},
};
