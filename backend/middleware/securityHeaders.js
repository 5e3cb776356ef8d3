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
export const dataHeaders = (_req, res, next) => {
	res.set({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
	next();
};
