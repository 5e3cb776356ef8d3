import { files } from "../../device/files.js";
import { pictureSource, shareAsPdf } from "../../device/pdf.js";
import { phone } from "../doubles/phone.js";
import { writePicture } from "../doubles/pictures.js";
import { skippableWait } from "../doubles/timers.js";

beforeEach(phone.reset);

test("a photo that is too heavy to mail is packed tighter, with all its pixels", async () => {
	const page = { width: 1200, height: 1600 };
	const heavy = Buffer.concat([writePicture(page), Buffer.alloc(5000)]);
	await files.keepBase64(heavy.toString("base64"), "page.jpg");
	const within = async mostBytes =>
		Buffer.from((await pictureSource("page.jpg", mostBytes)).split(",")[1], "base64");

	const packed = await within(4000);
	expect(packed.length).toBeLessThan(4000);
	expect(phone.readPicture(packed)).toEqual(page);
	expect(phone.cachedFiles).toEqual([]);
	expect(await within(6000)).toEqual(heavy);
});

test("a receipt that never comes is tried again, then given up, and blocks no later one", async () => {
	const library = jest.requireMock("expo-print");
	const made = await library.printToFileAsync({ html: "<p>Signed</p>" });
	const print = jest.spyOn(library, "printToFileAsync");
	const hang = new Promise(() => {});
	const shareWhenPrintAnswers = async (...answers) => {
		for (const answer of answers) print.mockReturnValueOnce(answer);
		const sharing = Promise.allSettled([shareAsPdf("<p>Signed</p>", "Receipt")]);
		await skippableWait(3_600_000)();
		return (await sharing)[0].status;
	};
	expect(await shareWhenPrintAnswers(hang, hang)).toBe("rejected");
	expect(phone.opened).toEqual([]);
	expect(await shareWhenPrintAnswers(hang, Promise.resolve(made))).toBe("fulfilled");
	expect(phone.opened).toMatchObject([{ mime: "application/pdf" }]);
	expect(print).toHaveBeenCalledTimes(4);
});
