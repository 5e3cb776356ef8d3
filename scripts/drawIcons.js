import path from "node:path";
import { launchBrowser } from "../e2e/support/browser.js";
import { FRONTEND } from "./runExpo.js";

const BLUE = "#1A6BFF";

// A lorry with a tick on its box, in a square of 100. Black is cut out.
const LORRY = `
	<g fill="white">
		<rect x="4" y="21" width="58" height="48" rx="7" />
		<path d="M66 38a3 3 0 0 1 3-3h11a7 7 0 0 1 5.6 2.8l9 12a7 7 0 0 1 1.4 4.2v10a5 5 0 0 1-5 5H66z" />
	</g>
	<path d="M72 41h7.5l7.5 10H72z" stroke="black" stroke-width="1.5" stroke-linejoin="round" />
	<path d="M21 42l8.5 8.5L46 33" fill="none" stroke="black" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round" />
	<g fill="white" stroke="black" stroke-width="4">
		<circle cx="24" cy="71" r="10.5" /><circle cx="79" cy="71" r="10.5" />
	</g>
	<circle cx="24" cy="71" r="3" /><circle cx="79" cy="71" r="3" />`;

// Android crops an adaptive icon to a circle of 61% of its width.
const ICONS = {
	icon: { size: 1024, scale: 0.7, radius: 0 },
	logo: { size: 512, scale: 0.7, radius: 24 },
	"adaptive-icon": { size: 1024, scale: 0.52 },
	"notification-icon": { size: 96, scale: 1 },
};

const drawIcon = ({ scale, radius }) => `
	<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
		${radius === undefined ? "" : `<rect width="100" height="100" rx="${radius}" fill="${BLUE}" />`}
		<mask id="lorry"><g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${LORRY}</g></mask>
		<rect width="100" height="100" fill="white" mask="url(#lorry)" />
	</svg>`;

const browser = await launchBrowser();
for (const [name, icon] of Object.entries(ICONS)) {
	const page = await browser.newPage({
		viewport: { width: icon.size, height: icon.size },
	});
	await page.setContent(drawIcon(icon));
	await page.screenshot({
		path: path.join(FRONTEND, "assets", `${name}.png`),
		omitBackground: true,
	});
}
await browser.close();
