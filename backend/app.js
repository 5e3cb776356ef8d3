import { fileURLToPath } from "node:url";
import { constants } from "node:zlib";
import compression from "compression";
import express from "express";
import { servePageScript } from "./controllers/pageController.js";
import { listPlanFields } from "./controllers/planHelpController.js";
import { answerErrors, notFound } from "./middleware/answerErrors.js";
import { dataHeaders, pageHeaders } from "./middleware/securityHeaders.js";
import { dispatchRoutes } from "./routes/dispatchRoutes.js";
import { protocolRoutes } from "./routes/protocolRoutes.js";

// Brotli's usual 4 MB window adds up when a whole fleet is answered at once.
const SMALL_WINDOW = { brotli: { params: { [constants.BROTLI_PARAM_LGWIN]: 16 } } };

const PAGE_DIR = fileURLToPath(new URL("./public", import.meta.url));

const appNotBuilt = (_req, res) =>
	res
		.status(404)
		.type("text")
		.send("The browser app is not built. Run npm start, or open /dispatcher/.");

export const createApp = (services, { WEB_DIR, TRUST_PROXY }) =>
	express()
		.set("etag", false)
		.set("trust proxy", TRUST_PROXY)
		.disable("x-powered-by")
		.use(compression(SMALL_WINDOW), dataHeaders)
		.use(protocolRoutes(services))
		.use(pageHeaders())
		.use("/dispatch", dispatchRoutes(services))
		.get("/dispatcher/fields", listPlanFields)
		.get("/dispatcher/main.js", servePageScript)
		.use("/dispatcher", express.static(PAGE_DIR))
		.use(
			express.static(WEB_DIR, {
				setHeaders: res => res.set("Cache-Control", "no-cache"),
			}),
		)
		.get("/", appNotBuilt)
		.use(notFound, answerErrors);
