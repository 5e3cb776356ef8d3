import { selectOwnRecords } from "../../../store/selectors/outboxSelectors.js";
import { selectDriver, selectVehicleId } from "../../../store/slices/sessionSlice.js";
import { pickVehicle } from "../../../store/thunks/sessionThunks.js";
import { createWorld, inTurn } from "../support/world.js";

const ignore = () => {};

/**
 * A world with mishaps, and a ledger kept outside the app: `makers` says whose tap made
 * each id, `saved` holds what was shown as saved, and `positions` those that were stored.
 * `refusedAndRedone` is what dispatch refused and the driver then did again, which leaves the phone.
 */
export const createRun = ({ platform, plantFault }) => {
	const world = createWorld({ platform });
	const ledger = {
		makers: new Map(),
		saved: new Map(),
		positions: new Set(),
		refusedAndRedone: new Set(),
	};
	const newId = () => {
		const id = world.newId();
		ledger.makers.set(id, driverId());
		return id;
	};
	const phone = world.addPhone({ newId });
	let failure = { steps: 0 };
	let failures = 0;
	let storageDelayMs = 0;
	let stepsToLive = Infinity;
	let signingInOn;

	const onStep = () => --stepsToLive === 0 && phone.kill();

	const onStorageStep = async life => {
		if (storageDelayMs) await world.wait(storageDelayMs);
		await life.step();
		if (failure.steps === 0 || failure.after-- > 0) return;
		failure.steps--;
		failures++;
		if (failure.isFull) ledger.positions.clear();
		throw new Error(failure.isFull ? "database or disk is full" : "disk I/O error");
	};

	const driverId = () => phone.select(selectDriver)?.id;

	const noteSaved = () => {
		for (const item of phone.select(selectOwnRecords)) {
			if (!ledger.saved.has(item.id))
				ledger.saved.set(item.id, { ...item, shownTo: driverId() });
			for (const { id, redone, state } of [item, ...item.files])
				ledger.refusedAndRedone[redone && state === "failed" ? "add" : "delete"](id);
		}
	};

	return {
		...world,
		phone,
		ledger,
		driverId,

		launch: () => {
			phone.launch({ onStorageStep: () => onStorageStep(phone.life) });
			phone.life.onStep = onStep;
			phone.runtime.store.subscribe(phone.life.whileAlive(noteSaved));
			plantFault?.(phone);
		},

		isOnDuty: () => phone.state().phone.started && phone.select(selectVehicleId),

		signIn: username => {
			if (!phone.state().phone.started || signingInOn === phone.life) return;
			const life = (signingInOn = phone.life);
			const work = driverId()
				? phone.dispatch(pickVehicle("truck-1"))
				: phone.signIn(username);
			work
				.catch(ignore)
				.then(() => (signingInOn = signingInOn === life ? null : signingInOn));
		},

		tap: action => void phone.dispatch(action).catch(ignore),

		/** A form keeps its id and files, and the driver taps Save once more if it fails. */
		submit: async (actionFor, fileKinds = []) => {
			const { life } = phone;
			const [id, shownTo] = [newId(), driverId()];
			const files = await inTurn(fileKinds.length, n => phone.keepFile(fileKinds[n - 1]));
			const save = async () => {
				if (!life.isAlive || driverId() !== shownTo) return;
				await phone.dispatch(actionFor({ id, files }));
				if (life.isAlive && !ledger.saved.has(id))
					ledger.saved.set(id, { id, files, shownTo });
			};
			save().catch(save).catch(ignore);
		},

		drive: count => {
			const [failuresBefore, idsBefore] = [failures, ledger.makers.size];
			const saving = phone.drive(count);
			const ids = [...ledger.makers.keys()].slice(idsBefore);
			saving.then(
				() => failures === failuresBefore && ids.forEach(id => ledger.positions.add(id)),
			);
		},

		failStorage: next => void (failure = next),
		slowStorage: ms => void (storageDelayMs = ms),
		killAfter: steps => void (stepsToLive = steps),
	};
};
