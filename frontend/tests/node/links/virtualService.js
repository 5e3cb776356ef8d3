const TUS = { "tus-resumable": "1.0.0" };

const idIn = metadata => atob(/(?:^|,)id ([^,]+)/.exec(metadata)[1]);

/**
 * Answers `{method, url, headers, data, params, …}` across a virtual link: records and changes by
 * `api`, and tus by counting bytes. A `proxy` passes on only whole requests. `confirmedAt` says
 * when the phone first heard that the service has each record and file. The service takes
 * `pieceMs` over each tus request.
 */
export const createVirtualService = ({ clock, link, api, proxy, pieceMs }) => {
	const parts = new Map();
	const confirmedAt = new Map();

	const answerTus = ({ method, url, headers }, bytes) => {
		const id =
			method === "POST" ? idIn(headers["Upload-Metadata"]) : url.split("/").at(-1);
		if (method === "POST")
			parts.set(id, { offset: 0, size: Number(headers["Upload-Length"]) });
		const part = parts.get(id);
		if (method === "PATCH" && Number(headers["Upload-Offset"]) !== part.offset)
			return { status: 409, headers: TUS };
		part.offset += bytes;
		const told = { "upload-offset": `${part.offset}`, "upload-length": `${part.size}` };
		return {
			headers: { ...TUS, ...told, location: `/uploads/${id}` },
			confirms: part.offset === part.size ? [id] : [],
		};
	};

	const answerJson = async ({ url, headers, data, params }) => {
		const token = headers.Authorization?.replace("Bearer ", "");
		if (url === "/auth/login") return { data: await api.login(JSON.parse(data)) };
		if (url === "/changes") return { data: await api.fetchChanges(token, params) };
		const results = await api.sendRecords(token, JSON.parse(data).records);
		const stored = results.filter(({ status }) => status < 300);
		return { data: { results }, confirms: stored.map(({ id }) => id) };
	};

	const request = async call => {
		const isTus = call.url.includes("/uploads");
		const bodyBytes = call.data?.byteLength ?? call.data?.length ?? 0;
		const { confirms = [], ...reply } = await link.request({
			bodyBytes,
			signal: call.signal,
			timeoutMs: call.timeout,
			onProgress: call.onDownloadProgress,
			serve: async () => {
				if (!isTus) return answerJson(call);
				if (pieceMs) await new Promise(resolve => clock.setTimeout(resolve, pieceMs));
				return answerTus(call, bodyBytes);
			},
			servePart: isTus && !proxy ? bytes => answerTus(call, bytes) : undefined,
		});
		for (const id of confirms) if (!confirmedAt.has(id)) confirmedAt.set(id, clock.now);
		return { status: 200, headers: {}, ...reply };
	};

	return {
		confirmedAt,
		request,
		axiosAdapter: async config => {
			const response = await request({ ...config, method: config.method.toUpperCase() });
			return response.status < 300 ? response : Promise.reject({ response });
		},
	};
};
