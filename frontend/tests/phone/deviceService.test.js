import { waitFor } from "@testing-library/react-native";
import { startService } from "../../../backend/tests/startService.js";
import { files } from "../../device/files.js";
import { newId } from "../../device/ids.js";
import { exportSignature } from "../../device/signatureImage.js";
import { createHttpApi } from "../../services/httpApi.js";
import { phone } from "../doubles/phone.js";

const PATIENT = { timeout: 30_000 };

let service;
let api;
let token;

beforeAll(async () => {
	service = await startService();
	api = createHttpApi({ address: service.url, adapter: "xhr", appVersion: "1.2.3" });
	const { password } = service;
	({ token } = await api.login({ companyCode: "DEMO", username: "paid", password }));
});

afterAll(() => service.stop());
beforeEach(phone.reset);

test("a signature reaches the bundled service and comes back the same", async () => {
	const { base64, mime } = await exportSignature({
		strokes: [[[5, 5]]],
		width: 20,
		height: 10,
	});
	const sizeBytes = await files.keepBase64(base64, "signature.png");
	const file = await files.formPart("signature.png", { mime });
	const media = await api.uploadMedia(token, {
		id: newId(),
		ownerType: "message",
		ownerId: newId(),
		file,
		sizeBytes,
	});
	await files.download(api.mediaRequest(token, media), "copy.png");
	expect(phone.readFile("copy.png").toString("base64")).toBe(base64);
	expect(phone.requests.map(({ headers }) => headers["X-App-Version"])).toEqual([
		"1.2.3",
		"1.2.3",
	]);
});

test("the socket hears the dispatcher, whose own line airplane mode leaves open", async () => {
	const onEvent = jest.fn();
	const send = jest.spyOn(WebSocket.prototype, "send");
	const socket = api.openSocket(token, { onEvent });
	await waitFor(() => expect(socket.isConnected()).toBe(true), PATIENT);
	expect(send.mock.calls.join()).toContain('"appVersion":"1.2.3"');
	await service.dispatcher.sendMessage("paid", { text: "Gate 4" });
	await waitFor(() => expect(onEvent).toHaveBeenCalled(), PATIENT);
	phone.setAirplaneMode(true);
	await service.dispatcher.sendMessage("paid", { text: "Gate 5" });
	await expect(api.fetchChanges(token)).rejects.toThrow();
	expect(onEvent.mock.calls).toMatchObject([["message:new", { text: "Gate 4" }]]);
	socket.close();
});
