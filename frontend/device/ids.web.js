const randomDigit = () => crypto.getRandomValues(new Uint8Array(1))[0] % 16;

// `crypto.randomUUID` is missing on a page served over HTTP from another computer.
export const newId = () =>
	"xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx".replace(/[xv]/g, place =>
		(place === "x" ? randomDigit() : 8 + (randomDigit() % 4)).toString(16),
	);
