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
import { SignInScreen } from "../screens/SignInScreen.js";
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

/* A screen's name is stored, with an open form and in notifications, so it must stay. */

const titled = (component, title, more) => ({ component, options: { title, ...more } });

const NO_HEADER = { headerShown: false };
// Apple rejects a screen that asks for a permission, if it offers a way round the question.
const NO_WAY_BACK = { headerBackVisible: false, gestureEnabled: false };

const taskOptions = ({ route: { params } }) => ({
	title: isLabel(params.task) ? "Scan labels" : taskTitle(params.task),
	// From iOS 26 on, a pen stroke to the right would otherwise swipe the pad away.
	...(isSignature(params.task) && {
		gestureEnabled: false,
		fullScreenGestureEnabled: false,
	}),
});

export const SIGNED_OUT = { SignIn: titled(SignInScreen, "Sign in", NO_HEADER) };

export const NO_VEHICLE = { Vehicle: titled(VehicleScreen, "Pick your vehicle") };

export const WORKING = {
	Home: titled(HomeScreen, "Home", NO_HEADER),
	ChangeVehicle: titled(VehicleScreen, "Change vehicle"),
	Location: titled(LocationScreen, "Your location", NO_WAY_BACK),
	Outbox: titled(OutboxScreen, "Outbox"),
	Transports: titled(TransportsScreen, "Transports"),
	Transport: titled(TransportScreen, "Transport"),
	Stop: titled(StopScreen, "Stop"),
	Task: { component: TaskScreen, options: taskOptions },
	Label: {
		component: LabelScreen,
		options: ({ route }) => ({ title: taskTitle(route.params.task) }),
	},
	Damage: titled(DamageScreen, "Report damage"),
	CloseStop: titled(CloseStopScreen, "Can't do this stop"),
	LeaveGoods: titled(LeaveGoodsScreen, "Left it somewhere"),
	Picture: titled(PictureScreen, "Picture"),
	TruckNavigation: titled(TruckNavigationScreen, "Truck navigation"),
	Status: titled(StatusScreen, "Status"),
	ActivityLog: titled(ActivityLogScreen, "Activity log"),
	ActivityForm: titled(ActivityFormScreen, "Activity record"),
	Messages: titled(MessagesScreen, "Messages"),
	Refuel: titled(RefuelScreen, "Refuel"),
	RefuelForm: {
		component: RefuelFormScreen,
		options: ({ route }) => ({
			title: route.params?.refuelId ? "Correct refuel" : "Add refuel",
		}),
	},
	Trailers: titled(TrailersScreen, "Trailers"),
	Couple: titled(CoupleScreen, "Couple a unit"),
	Tachograph: titled(TachographScreen, "Tachograph"),
	Temperature: titled(TemperatureScreen, "Temperature"),
	Settings: titled(SettingsScreen, "Settings"),
};
