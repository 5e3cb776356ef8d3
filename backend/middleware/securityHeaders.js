import helmet from "helmet";

const LOCAL = ["'self'", "blob:", "data:"];

// HTTPS is a proxy's job, and the app must also open over plain HTTP on a LAN.
export const pageHeaders = () =>
	helmet({
		strictTransportSecurity: false,
		contentSecurityPolicy: {
			directives: {
				scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
				styleSrc: ["'self'", "'unsafe-inline'"],
				fontSrc: LOCAL,
				imgSrc: LOCAL,
				mediaSrc: LOCAL,
				connectSrc: LOCAL,
				workerSrc: ["'self'", "blob:"],
				frameSrc: ["'self'", "blob:"],
				upgradeInsecureRequests: null,
			},
		},
	});

/** All that JSON needs. A page's headers would be most of what a phone is sent in a day. */
export const dataHeaders = (req, res, next) => {
	res.set("X-Content-Type-Options", "nosniff");
	// The answer to a POST is never cached, and an HTTP/1.1 connection stays open unasked.
	if (req.method !== "POST") res.set("Cache-Control", "no-store");
	if (req.httpVersion === "1.1" && res.shouldKeepAlive) res.removeHeader("Connection");
	next();
};
