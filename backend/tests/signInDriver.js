import { randomUUID } from "node:crypto";

export const photo = (
	content = "photo bytes",
	type = "image/jpeg",
	name = "photo.jpg",
) => ({
	id: randomUUID(),
	ownerType: "result",
	ownerId: randomUUID(),
	file: new File([content], name, { type }),
});

/** A driver's phone with no app around it, on the real API or the fake one. */
export const signInDriver = async (api, username, password) => {
	const { token } = await api.login({ companyCode: "DEMO", username, password });
	let cursor;

	/** Every page since the last fetch, as one. */
	const fetch = async (vehicleId = "truck-1") => {
		const page = await api.fetchChanges(token, { since: cursor, vehicleId });
		cursor = page.cursor;
		if (!page.more) return page;
		const rest = await fetch(vehicleId);
		const joined = ([name, value]) => [
			name,
			Array.isArray(value) ? [...page[name], ...value] : value,
		];
		return Object.fromEntries(Object.entries(rest).map(joined));
	};

	const results = records => api.sendRecords(token, records);
	return {
		token,
		fetch,
		results,
		/** Answers each record's status. */
		send: async (...records) => (await results(records)).map(result => result.status),
		upload: media => api.uploadMedia(token, media),
	};
};
