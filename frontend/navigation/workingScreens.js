import { isLabel } from "../../contract/taskKinds/barcode.js";
import { isSignature } from "../../contract/taskKinds/signature.js";
import { taskTitle } from "../../contract/words/results.js";
import { ActivityFormScreen } from "../screens/ActivityFormScreen.js";
import { ActivityLogScreen } from "../screens/ActivityLogScreen.js";
import { CloseStopScreen } from "../screens/CloseStopScreen.js";
import { CoupleScreen } from "../screens/CoupleScreen.js";
import { HomeScreen } from "../screens/HomeScreen.js";
import { LeaveGoodsScreen } from "../screens/LeaveGoodsScreen.js";
import { LocationScreen } from "../screens/LocationScreen.js";
import { MessagesScreen } from "../screens/MessagesScreen.js";
import { OutboxScreen } from "../screens/OutboxScreen.js";
import { PictureScreen } from "../screens/PictureScreen.js";
import { RefuelFormScreen } from "../screens/RefuelFormScreen.js";
import { RefuelScreen } from "../screens/RefuelScreen.js";
import { SettingsScreen } from "../screens/SettingsScreen.js";
import { StatusScreen } from "../screens/StatusScreen.js";
import { StopScreen } from "../screens/StopScreen.js";
import { TachographScreen } from "../screens/TachographScreen.js";
import { DamageScreen } from "../screens/tasks/DamageScreen.js";
import { LabelScreen } from "../screens/tasks/LabelScreen.js";
import { TaskScreen } from "../screens/tasks/TaskScreen.js";
import { TemperatureScreen } from "../screens/TemperatureScreen.js";
import { TrailersScreen } from "../screens/TrailersScreen.js";
import { TransportScreen } from "../screens/TransportScreen.js";
import { TransportsScreen } from "../screens/TransportsScreen.js";
import { TruckNavigationScreen } from "../screens/TruckNavigationScreen.js";
import { VehicleScreen } from "../screens/VehicleScreen.js";
import { ROUTE } from "../utils/routes.js";

const titled = (component, title) => ({ component, options: { title } });

const taskOptions = ({ route: { params } }) => ({
	title: isLabel(params.task) ? "Scan labels" : taskTitle(params.task),
	// From iOS 26 on, a pen stroke to the right would otherwise swipe the pad away.
	...(isSignature(params.task) && {
		gestureEnabled: false,
		fullScreenGestureEnabled: false,
	}),
});

/** The screens of a driver who has signed in and picked a vehicle. */
export const WORKING_SCREENS = {
	[ROUTE.home]: { component: HomeScreen, options: { title: "Home", headerShown: false } },
	[ROUTE.changeVehicle]: titled(VehicleScreen, "Change vehicle"),
	[ROUTE.location]: {
		component: LocationScreen,
		// Apple rejects a screen like this one if it offers a way round the question.
		options: { title: "Your location", headerBackVisible: false, gestureEnabled: false },
	},
	[ROUTE.outbox]: titled(OutboxScreen, "Outbox"),
	[ROUTE.transports]: titled(TransportsScreen, "Transports"),
	[ROUTE.transport]: titled(TransportScreen, "Transport"),
	[ROUTE.stop]: titled(StopScreen, "Stop"),
	[ROUTE.task]: { component: TaskScreen, options: taskOptions },
	[ROUTE.label]: {
		component: LabelScreen,
		options: ({ route }) => ({ title: taskTitle(route.params.task) }),
	},
	[ROUTE.damage]: titled(DamageScreen, "Report damage"),
	[ROUTE.closeStop]: titled(CloseStopScreen, "Can't do this stop"),
	[ROUTE.leaveGoods]: titled(LeaveGoodsScreen, "Left it somewhere"),
	[ROUTE.picture]: titled(PictureScreen, "Picture"),
	[ROUTE.truckNavigation]: titled(TruckNavigationScreen, "Truck navigation"),
	[ROUTE.status]: titled(StatusScreen, "Status"),
	[ROUTE.activityLog]: titled(ActivityLogScreen, "Activity log"),
	[ROUTE.activityForm]: titled(ActivityFormScreen, "Activity record"),
	[ROUTE.messages]: titled(MessagesScreen, "Messages"),
	[ROUTE.refuel]: titled(RefuelScreen, "Refuel"),
	[ROUTE.refuelForm]: {
		component: RefuelFormScreen,
		options: ({ route }) => ({
			title: route.params?.refuelId ? "Correct refuel" : "Add refuel",
		}),
	},
	[ROUTE.trailers]: titled(TrailersScreen, "Trailers"),
	[ROUTE.couple]: titled(CoupleScreen, "Couple a unit"),
	[ROUTE.tachograph]: titled(TachographScreen, "Tachograph"),
	[ROUTE.temperature]: titled(TemperatureScreen, "Temperature"),
	[ROUTE.settings]: titled(SettingsScreen, "Settings"),
};
