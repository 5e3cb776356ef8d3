import { once } from "node:events";
import { createServer, request as send } from "node:http";
import { buffer } from "node:stream/consumers";

/**
 * A proxy as nginx is by default: it passes a request on only once it has all of it, and
 * answers 413 in HTML to a body over the limit. `breaksAt(request)` may give the number
 * of bytes after which a request's connection is lost. With `buffers: false`, those get through.
 */
export const startProxy = async ({
	port,
	bodyLimitBytes = 1_000_000,
	breaksAt = () => Infinity,
	buffers = true,
}) => {
	const server = createServer(async (request, response) => {
		const { url: path, method, headers } = request;
		const body = await buffer(request).catch(() => null);
		if (!body) return;
		if (body.length > bodyLimitBytes) {
			response.writeHead(413, { "Content-Type": "text/html" }).end("<h1>Too large</h1>");
			return;
		}
		const hangUp = () => response.destroy();
		const arriving = breaksAt(request);
		if (arriving < body.length && buffers) return hangUp();

		const onward = send({ host: "127.0.0.1", port, path, method, headers, agent: false });
		onward.on("error", hangUp);
		onward.on("response", reply =>
			reply.on("error", hangUp).pipe(response.writeHead(reply.statusCode, reply.headers)),
		);
		if (arriving >= body.length) onward.end(body);
		else
			onward.write(body.subarray(0, arriving), () =>
				setTimeout(() => onward.destroy(), 50),
			);
	});
	// With no WebSocket, the app's socket polls instead.
	server.on("upgrade", (_request, socket) => socket.destroy());
	await once(server.listen(0, "127.0.0.1"), "listening");
	return {
		port: server.address().port,
		url: `http://127.0.0.1:${server.address().port}`,
		close: () => server.close().closeAllConnections(),
	};
};
