import { readFileSync } from "node:fs";

export const docPage = name =>
	readFileSync(new URL(`../../docs/${name}.md`, import.meta.url), "utf8");

export const sectionOf = heading =>
	docPage("integration")
		.split("\n## ")
		.find(section => section.startsWith(heading));

export const blocksUnder = heading =>
	[...sectionOf(heading).matchAll(/```\w+\n([^`]*)```/g)].map(([, text]) => text);

/** The parts of an answer that a shortened one shows. `"…"` stands for any text. */
export const shortenLike = (shown, answer) => {
	if (shown === "…" && typeof answer === "string") return shown;
	if (typeof shown !== "object" || !answer) return answer;
	if (Array.isArray(shown)) return answer.map((part, at) => shortenLike(shown[at], part));
	return Object.fromEntries(
		Object.entries(shown).map(([name, part]) => [name, shortenLike(part, answer[name])]),
	);
};
