import { after, test } from "node:test";
import { createFakeApi } from "../../frontend/services/fakeApi.js";
import { createHttpApi } from "../../frontend/services/httpApi.js";
import { shareProcess } from "./shareProcess.js";
import { signInDriver } from "./signInDriver.js";
import { startService } from "./startService.js";

const shared = shareProcess();
after(shared.end);

/**
 * A bundled service that lasts as long as the test, with the app's client for it. With
 * `options`, even empty ones, it has a process of its own, which can be killed.
 */
export const useService = async (t, options) => {
	const service = await (options ? startService(options) : shared.start());
	t.after(service.stop);
	const api = createHttpApi({ address: service.url });
	const signIn = username => signInDriver(api, username, service.password);
	return { ...service, api, signIn };
};

const useFake = () => {
	const api = createFakeApi();
	const signIn = username => signInDriver(api, username, api.credentialsFor().password);
	return { api, dispatcher: api.dispatcher, signIn };
};

/** One test, run against the bundled service and against the fake API. */
export const onBothApis = (title, run) => {
	test(`${title} (service)`, async t => run(await useService(t), t));
	test(`${title} (fake)`, t => run(useFake(), t));
};
