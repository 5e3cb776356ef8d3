// ISO 15434: after its header, each part is a format's number and its fields.
const MESSAGE = /^[^[]{0,4}\[\)>\x1e/;
const PART = /\x1e(0[56])\x1d([^\x1e\x04]*)/g;
// The data identifiers (ANSI MH10) of one package or item. Others name an article or an amount.
const PACKAGE_FIELD = /^(?:[1-6]?J|[345]S|25S)(.+)$/;

const WRAPPERS = [
	// Code 39 is printed between stars, which no reader reports.
	/^\*([\dA-Z$%/.+-]+)\*$/,
	// A postcode before the parcel's number.
	/^420\d{5}(?:\d{4})?\x1d?(9[1-5]\d{20}(?:\d{4})?)$/,
	// A package's data identifier before the number that its issuer gave it.
	/^[1-6]J((?:UN|OD|LA)[\dA-Z]{10,})$/,
];

// The label of a whole load lists what is in it too, so only the first package's number counts.
const inMessage = text => {
	const codes = [...text.matchAll(PART)].map(([, format, fields]) =>
		format === "05"
			? [`]C1${fields}`]
			: fields.split("\x1d").flatMap(field => PACKAGE_FIELD.exec(field) ?? []),
	);
	return codes.find(found => found.length > 0)?.slice(0, 2) ?? [];
};

/** The codes that a label's text carries inside something else. `plain` is its normalised form. */
export const codesInside = (text, plain) =>
	MESSAGE.test(text)
		? inMessage(text)
		: WRAPPERS.flatMap(wrapper => wrapper.exec(plain)?.[1] ?? []);
