import { files } from "../../device/files.js";
import { pictureSource, shareAsPdf } from "../../device/pdf.js";
import { phone } from "../doubles/phone.js";
import { writePicture } from "../doubles/pictures.js";
import { settle, skippableWait } from "../doubles/timers.js";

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
	const print = jest.spyOn(jest.requireMock("expo-print"), "printToFileAsync");
	const shareAfter = async hangs => {
		print.mockClear();
		for (let n = 0; n < hangs; n++) print.mockReturnValueOnce(new Promise(() => {}));
		const sharing = Promise.allSettled([shareAsPdf("<p>Signed</p>", "Receipt")]);
		for (let n = 1; n <= hangs; n++) {
			while (print.mock.calls.length < n) await settle();
			await skippableWait(15_000)();
		}
		return (await sharing)[0];
	};
	expect(await shareAfter(2)).toMatchObject({ status: "rejected" });
	expect(phone.opened).toEqual([]);
	expect(await shareAfter(1)).toEqual({ status: "fulfilled" });
	expect(phone.opened).toMatchObject([{ mime: "application/pdf" }]);
});
