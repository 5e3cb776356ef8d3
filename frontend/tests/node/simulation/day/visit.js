import { currentResult, isOpen } from "../../../../../contract/rules/results.js";
import { ACTIVITY, REASON } from "../../../../../contract/vocabulary.js";
import {
	blockTasks,
	saveResult,
	takeBack,
} from "../../../../store/thunks/resultThunks.js";
import { openStatus } from "../../../../store/thunks/statusThunks.js";
import {
	arriveAtStop,
	backdateStep,
	beginWork,
	departFromStop,
	undoStep,
} from "../../../../store/thunks/visitThunks.js";
import { amountFields } from "../../../../utils/forms/taskForms.js";
import {
	DEPOT,
	hasCount,
	hasLabels,
	LOAD,
	palletsAt,
	palletsFor,
	RETURNS,
	TRUCK,
} from "./physicalDay.js";

/* One call at a stop: what happens there, and how a truthful driver taps it in. */

const why = reasonCode => ({ reason: "The driver's words", reasonCode });

const arriveAndWait = async ({ run, stopKey, visit }) => {
	const { dice, tap, pass, now } = run;
	const isTappedLate = visit.waitedMin > 0 && dice.oneIn(3);
	const isWaitTapped = visit.waitedMin > 0 && !isTappedLate && !dice.oneIn(3);
	const isWaitingAtGate = isWaitTapped && dice.oneIn(2);
	const wait = () => tap("Waiting", openStatus({ activity: ACTIVITY.waiting }));

	if (isTappedLate) {
		await pass(visit.waitedMin);
		if (dice.oneIn(2)) {
			await tap("Arrived", arriveAtStop(stopKey));
			await tap(
				"arrival by hand",
				backdateStep(stopKey, "arrived", visit.arrivedAt, { waited: true }),
			);
		} else
			await tap(
				"Arrived earlier",
				arriveAtStop(stopKey, { at: visit.arrivedAt, waited: true }),
			);
		return tap("work begins", beginWork(stopKey));
	}
	if (isWaitingAtGate) await wait();
	await tap("Arrived", arriveAtStop(stopKey));
	if (isWaitTapped && !isWaitingAtGate) await wait();
	if (visit.waitedMin === 0) return undefined;

	await pass(visit.waitedMin);
	const at = now();
	if (isWaitTapped && dice.oneIn(2)) return tap("work begins", beginWork(stopKey));
	await pass(5);
	return tap(`work began ${at}`, beginWork(stopKey, { at }));
};

/** Scans and counts what is open. `going` are the pallets that are to change hands. */
const identify = async ({ run, stopKey, stop, pallets }, going) => {
	const { dice, tap, pass } = run;
	const save = (task, fields) =>
		tap(
			`${task.id} ${JSON.stringify(fields)}`,
			saveResult(stopKey, { taskId: task.id, fields }),
		);
	const fateOf = kept =>
		kept.some(({ at }) => at === TRUCK) ? REASON.refused : REASON.missing;

	for (const task of stop().tasks.filter(isOpen)) {
		if (task.kind === "barcode") {
			const pallet = pallets.find(({ code }) => code === task.expectedCode);
			const isGoing = going.includes(pallet);
			if (!isGoing && dice.oneIn(4)) {
				await save(task, { value: pallet.code });
				const slip = currentResult(stop().tasks.find(({ id }) => id === task.id));
				await tap("takes that back", takeBack(stopKey, slip));
			}
			if (isGoing) await save(task, { value: pallet.code });
			else
				await tap(
					`${task.id} ${fateOf([pallet])}`,
					blockTasks(stopKey, [task], why(fateOf([pallet]))),
				);
		} else if (task.kind === "quantity") {
			const rest = pallets.filter(
				one => !going.includes(one) && typeof one.at === "string",
			);
			if (dice.oneIn(6)) await save(task, amountFields(task, going.length + 1));
			const reasonCode = rest.length > 0 ? fateOf(rest) : undefined;
			await save(task, {
				...amountFields(task, going.length),
				reasonCode,
				note: "Refused",
			});
		}
		await pass(1);
	}
};

const sign = async ({ run, stopKey, stop, visit }) => {
	const task = stop().tasks.find(one => one.kind === "signature" && isOpen(one));
	if (!task) return;
	if (run.dice.oneIn(6)) {
		const reasonCode = run.dice.pick([REASON.unattended, REASON.wouldNotSign]);
		await run.tap(reasonCode, blockTasks(stopKey, [task], why(reasonCode)));
		return;
	}
	visit.signer = `Receiver ${run.day.visits.length}`;
	const fields = { signerName: visit.signer };
	await run.tap("signed", saveResult(stopKey, { taskId: task.id, fields }));
};

const move = (pallets, to) => pallets.forEach(pallet => (pallet.at = to));

const serve = async (scene, going) => {
	await identify(scene, going);
	await sign(scene);
	move(going, scene.visit);
	return {};
};

/** What may happen at a drop. Each answers how the driver then leaves, or nothing where it can't happen. */
const SCENES = {
	allTaken: (scene, aboard) => serve(scene, aboard),

	someRefused: (scene, aboard) =>
		(hasLabels(scene.stop()) || hasCount(scene.stop())) &&
		serve(scene, scene.run.dice.some(aboard)),

	shut: () => ({ ...why(REASON.closed), closed: true }),
	lunch: () => ({ ...why(REASON.nobodyThere), closed: true, comeBack: true }),
	turnedAway: ({ stop }) => stop().tasks.some(isOpen) && why(REASON.refused),

	refusedOnceScanned: async (scene, aboard) => {
		const { tasks } = scene.stop();
		if (!tasks.some(task => task.kind === "signature" && isOpen(task))) return false;
		await identify(scene, aboard);
		const kept =
			hasCount({ tasks }) || !hasLabels({ tasks }) ? [] : scene.run.dice.some(aboard);
		move(kept, scene.visit);
		return {
			...why(REASON.refused),
			closed: scene.run.dice.oneIn(2),
			keptTaskIds: kept.map(({ code }) => `${scene.stopKey.stopId}-${code}`),
		};
	},
};

const work = async scene => {
	const { run, stopKey, pallets } = scene;
	if (stopKey.stopId === LOAD) {
		const ready = palletsAt(run.day, DEPOT);
		await identify(scene, ready);
		await sign(scene);
		move(ready, TRUCK);
		return {};
	}
	const aboard = pallets.filter(({ at }) => at === TRUCK);
	const isSure = stopKey.stopId === RETURNS;
	const name = isSure
		? "allTaken"
		: run.dice.pick(["allTaken", "allTaken", "someRefused", ...Object.keys(SCENES)]);
	run.log(name);
	return (await SCENES[name](scene, aboard)) || serve(scene, aboard);
};

/** Drives to a stop where the phone says that it is, and works there. Answers a tap that the driver forgot, if any. */
export const callAt = async (run, stopId, forgotten) => {
	const { day, dice, tap, pass, now } = run;
	const stop = () => run.shown().stops.find(({ id }) => id === stopId);
	const stopKey = { transportId: "T1", stopId };
	const pallets = palletsFor(day, stop());
	move(day.toFetch.get(stopId) ?? [], TRUCK);
	day.toFetch.delete(stopId);

	await pass(20 + dice.below(20));
	const visit = {
		stopId,
		place: stop().name,
		arrivedAt: now(),
		waitedMin: dice.pick([0, 0, 10, 35]),
	};
	day.visits.push(visit);
	run.log(`at ${stopId}, ${visit.place}, to wait ${visit.waitedMin}`);
	const isRememberedFirst = dice.oneIn(2);
	if (isRememberedFirst) await forgotten?.();
	const scene = { run, stopKey, stop, visit, pallets };
	await arriveAndWait(scene);
	if (!isRememberedFirst) await forgotten?.();

	await pass(3);
	if (dice.oneIn(8)) {
		await tap("Departed, by mistake", departFromStop(stopKey, why(REASON.refused)));
		await tap("undoes that", undoStep(stopKey, "departed"));
	}
	await run.meanwhile();
	const how = await work(scene);
	await pass(2);
	visit.departedAt = now();
	visit.isLoadedAfter = day.pallets.some(({ at }) => at === TRUCK);

	if (!how.reason && dice.oneIn(4))
		return () =>
			tap(`left ${stopId} earlier`, departFromStop(stopKey, { at: visit.departedAt }));
	if (dice.oneIn(6)) {
		await pass(7);
		await tap("Departed, late", departFromStop(stopKey, how));
		await tap("departure by hand", backdateStep(stopKey, "departed", visit.departedAt));
	} else await tap(`Departed ${JSON.stringify(how)}`, departFromStop(stopKey, how));
	return undefined;
};
