import { PNG } from "pngjs";
import { pickDocument } from "../../device/documents.js";
import { files } from "../../device/files.js";
import { pickPhoto, recoverPhoto, takePhoto } from "../../device/photos.js";
import { exportSignature } from "../../device/signatureImage.js";
import { openFile } from "../../device/viewer.js";
import { phone } from "../doubles/phone.js";
import { settle } from "../doubles/timers.js";

const isAndroid = phone.platform === "android";

const keptPicture = async photo => {
	await files.keep(photo.uri, "photo.jpg");
	return phone.readPicture(phone.readFile("photo.jpg"));
};

beforeEach(phone.reset);

describe("photos", () => {
	test.each([
		[4032, 3024, 1600, 1200],
		[3024, 4032, 1200, 1600],
		[800, 600, 800, 600],
		[1080, 12000, 720, 8000],
		[1080, 40000, 402, 14889],
	])("%i × %i is kept as %i × %i, with no copy left", async (width, height, ...size) => {
		phone.queuePhoto({ width, height });
		const photo = await takePhoto();
		expect(photo.uri).toMatch(/\.jpeg$/);
		expect(photo).toMatchObject({ fileName: "photo.jpg", mime: "image/jpeg" });
		expect(await keptPicture(photo)).toEqual({ width: size[0], height: size[1] });
		expect(phone.cachedFiles).toEqual([]);
	});

	test("the camera is asked for first, and the gallery needs no permission", async () => {
		phone.setPermission("camera", "undetermined", { answer: "denied" });
		phone.queuePhoto({ label: "gallery" });
		expect(await takePhoto()).toEqual({ denied: true });
		expect((await keptPicture(await pickPhoto())).label).toBe("gallery");
	});

	test("a cancel is null, and a broken picture is a clear error", async () => {
		expect(await takePhoto()).toBeNull();
		phone.queuePhoto({ bytes: "not a picture" });
		await expect(pickPhoto()).rejects.toThrow("This picture cannot be read");
	});

	test("Android hands over a pending photo once", async () => {
		phone.leavePendingPhoto();
		expect(Boolean(await recoverPhoto())).toBe(isAndroid);
		expect(await recoverPhoto()).toBeNull();
	});
});

describe("files", () => {
	test("they are found after the documents folder moves", async () => {
		expect(await files.list()).toEqual([]);
		expect(await files.keepBase64(btoa("hello"), "a.txt")).toBe(5);
		const before = await files.uri("a.txt");
		phone.moveDocumentsFolder();
		expect(await files.exists("a.txt")).toBe(true);
		expect(await files.uri("a.txt")).not.toBe(before);
		await files.remove("a.txt");
		await files.remove("a.txt");
		expect(await files.exists("a.txt")).toBe(false);
	});

	test.each(["../../up", "..", "a/b", "50% #1?", "~2f~", "Łódź 🚚"])(
		"the name %s picks no path",
		async name => {
			await files.keepBase64("AA==", name);
			expect(await files.list()).toEqual([name]);
			expect(phone.keptFiles).toEqual([expect.stringMatching(/^[\w~-][\w.~-]*$/)]);
		},
	);

	test("on a full disk, keeping fails and the source is there for another try", async () => {
		phone.queuePhoto({ label: "note" });
		const photo = await takePhoto();
		phone.fillDisk();
		await expect(files.keep(photo.uri, "photo.jpg")).rejects.toThrow("No space");
		expect(await files.list()).toEqual([]);
		phone.fillDisk(false);
		expect((await keptPicture(photo)).label).toBe("note");
	});

	test("a document keeps its name, and always has a type", async () => {
		phone.queueDocument({ name: "CMR 12", content: "x" });
		expect(await pickDocument()).toEqual({
			uri: expect.any(String),
			fileName: "CMR 12",
			mime: "application/octet-stream",
		});
	});

	test("a file opens under its own name, in a viewer where there is one", async () => {
		await files.keepBase64(btoa("%PDF"), "kept");
		const details = { mime: "application/pdf", fileName: "../Note 1.pdf" };
		await openFile("kept", details);
		phone.removeApps("viewer");
		await openFile("kept", details);
		expect(phone.opened.map(({ via }) => via)).toEqual([
			isAndroid ? "viewer" : "share",
			"share",
		]);
		expect(phone.opened[0].uri).toMatch(/\/viewing\/[^/]*Note%201\.pdf$/);
		expect(String(phone.opened[0].content)).toBe("%PDF");
	});

	test("a file still opens after a viewer was swiped away with the app", async () => {
		await files.keepBase64(btoa("%PDF"), "kept");
		phone.loseResults();
		openFile("kept");
		await settle();
		phone.goToBackground();
		phone.loseResults(false);
		phone.goToForeground();
		await openFile("kept");
		expect(phone.opened).toHaveLength(2);
	});
});

describe("signatures", () => {
	test("a dot and a vertical stroke are black on white", async () => {
		const strokes = [
			[[50, 50]],
			[
				[200, 20],
				[200, 400],
			],
		];
		const { base64, mime } = await exportSignature({ strokes, width: 300, height: 150 });
		const { width, height, data } = PNG.sync.read(Buffer.from(base64, "base64"));
		const pixel = (x, y) => [...data.subarray((y * width + x) * 4).subarray(0, 4)];
		expect([mime, width, height]).toEqual(["image/png", 600, 300]);
		expect(pixel(100, 100)).toEqual([0, 0, 0, 255]);
		expect(pixel(400, 299)).toEqual([0, 0, 0, 255]);
		expect(pixel(250, 70)).toEqual([255, 255, 255, 255]);
	});

	test("a scrawl across the whole pad is about 10 kB, and needs no timer", async () => {
		phone.freezeTimers();
		const scrawl = Array.from({ length: 600 }, (_, step) => [
			30 + step / 2 + 25 * Math.cos(step / 7),
			120 + 90 * Math.sin(step / 7) * Math.cos(step / 45),
		]);
		const { base64 } = await exportSignature({
			strokes: [scrawl],
			width: 360,
			height: 240,
		});
		expect(atob(base64).length).toBeLessThan(11_000);
	});
});
