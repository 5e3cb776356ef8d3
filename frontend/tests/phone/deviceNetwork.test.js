import { once } from "node:events";
import http from "node:http";
import { waitFor } from "@testing-library/react-native";
import express from "express";
import multer from "multer";
import { Server } from "socket.io";
import { files } from "../../device/files.js";
import { createHttpApi } from "../../services/httpApi.js";
import { phone } from "../doubles/phone.js";

const PATIENT = { timeout: 30_000 };

const uploads = [];
let api;
let sockets;
let onSlowDownload;

beforeAll(async () => {
	const app = express();
	app.post("/media", multer().single("file"), ({ body, file }, response) => {
		uploads.push({
			...body,
			name: file.originalname,
			type: file.mimetype,
			text: `${file.buffer}`,
		});
		response.json({ id: body.id, remoteUrl: `/media/${body.id}` });
	});
	app.get("/media/whole", (request, response) =>
		response.send(request.get("Authorization")),
	);
	app.get("/media/slow", (_request, response) =>
		response.write("the first half", onSlowDownload),
	);
	const server = http.createServer(app).listen(0, "127.0.0.1");
	sockets = new Server(server);
	await once(server, "listening");
	api = createHttpApi({
		address: `http://127.0.0.1:${server.address().port}`,
		adapter: "xhr",
	});
});

afterAll(() => sockets.close());
beforeEach(phone.reset);

const upload = async name =>
	api.uploadMedia("token", {
		id: "m1",
		ownerType: "task",
		ownerId: "t1",
		sizeBytes: 5,
		file: await files.formPart(name, { fileName: "note.bin" }),
	});

const download = id => files.download(api.mediaRequest("token", { id }), id);

test("a kept file is uploaded by its URI, but not in airplane mode or once it is gone", async () => {
	await files.keepBase64(btoa("bytes"), "kept");
	phone.setAirplaneMode(true);
	await expect(upload("kept")).rejects.toThrow();
	phone.setAirplaneMode(false);
	await upload("kept");
	phone.deleteFile("kept");
	await expect(upload("kept")).rejects.toThrow();
	expect(uploads).toEqual([
		{
			id: "m1",
			ownerType: "task",
			ownerId: "t1",
			name: "note.bin",
			type: "application/octet-stream",
			text: "bytes",
		},
	]);
});

test("a download carries its headers, and a refused or broken one leaves no file", async () => {
	await download("whole");
	await expect(download("missing")).rejects.toThrow("404");
	const check = part => Promise.reject(new Error(`Not ${part.size} bytes`));
	const checked = { ...api.mediaRequest("token", { id: "whole" }), check };
	await expect(files.download(checked, "other")).rejects.toThrow(/Not [1-9]/);

	const begun = new Promise(resolve => (onSlowDownload = resolve));
	const slow = download("slow");
	await begun;
	if (phone.platform === "android")
		await waitFor(() => expect(phone.cachedFiles).toHaveLength(1), PATIENT);
	phone.setAirplaneMode(true);
	await expect(slow).rejects.toThrow();

	expect(`${phone.readFile("whole")}`).toBe("Bearer token");
	expect([...phone.keptFiles, ...phone.cachedFiles]).toEqual(["whole"]);
});

test("airplane mode cuts the socket, and it comes back afterwards", async () => {
	const onEvent = jest.fn();
	const socket = api.openSocket("token", { onEvent });
	await waitFor(() => expect(socket.isConnected()).toBe(true), PATIENT);
	phone.setAirplaneMode(true);
	await waitFor(() => expect(sockets.engine.clientsCount).toBe(0), PATIENT);
	await waitFor(() => expect(socket.isConnected()).toBe(false), PATIENT);

	phone.setAirplaneMode(false);
	await waitFor(() => expect(socket.isConnected()).toBe(true), PATIENT);
	sockets.emit("message:new", { id: "m1" });
	await waitFor(
		() => expect(onEvent).toHaveBeenCalledWith("message:new", { id: "m1" }),
		PATIENT,
	);
	socket.close();
});
