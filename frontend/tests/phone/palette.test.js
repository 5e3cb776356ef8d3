import { DAY, FIXED, NIGHT } from "../../context/theme.js";

const channelsOf = colour =>
	colour.startsWith("#")
		? [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16))
		: colour.match(/[\d.]+/g).map(Number);

const over = (colour, ground) => {
	const [r, g, b, alpha = 1] = channelsOf(colour);
	return `rgb(${[r, g, b].map((value, i) => value * alpha + channelsOf(ground)[i] * (1 - alpha))})`;
};

const luminance = colour =>
	channelsOf(colour)
		.map(value => value / 255)
		.map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
		.reduce((sum, value, i) => sum + value * [0.2126, 0.7152, 0.0722][i], 0);

const contrast = (a, b) => {
	const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
	return (light + 0.05) / (dark + 0.05);
};

test.each([
	["day", DAY],
	["night", NIGHT],
])("the %s palette is readable in sunlight", (_, palette) => {
	const below = (least, pairs) =>
		pairs.filter(([ink, ground]) => !(contrast(ink, ground) >= least));
	const surfaces = [palette.page, palette.card, palette.inset, palette.input];
	const tones = Object.values(palette.tones);
	const onTints = tones.flatMap(({ text, fill }) =>
		[palette.page, palette.card].flatMap(ground =>
			[text, palette.text].map(ink => [ink, over(fill, ground)]),
		),
	);
	const inks = [palette.text, palette.muted, ...tones.map(tone => tone.text)];

	expect(
		below(7, [...surfaces.flatMap(ground => inks.map(ink => [ink, ground])), ...onTints]),
	).toEqual([]);
	expect(
		below(
			4.5,
			[palette.action, palette.finished, palette.toast].map(fill => [FIXED.onFill, fill]),
		),
	).toEqual([]);
	expect(
		below(
			3,
			[palette.page, palette.card].map(ground => [palette.outline, ground]),
		),
	).toEqual([]);
});
