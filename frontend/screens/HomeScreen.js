import { group } from "d3-array";
import { useEffect, useRef } from "react";
import { leftOversOf } from "../../contract/rules/goods.js";
import { describeDirective } from "../components/day/DirectiveCard.js";
import { HomeBanners } from "../components/day/HomeBanners.js";
import { HomeHeader } from "../components/day/HomeHeader.js";
import { NotInPlan } from "../components/EmptyState.js";
import { statusLook } from "../components/looks.js";
import { Row, RowGroup } from "../components/Row.js";
import { Frame, Scroll } from "../components/Screen.js";
import { NoTransports } from "../components/stop/NoTransports.js";
import { OnBoard } from "../components/stop/OnBoard.js";
import { SYNC_MARKS } from "../components/stop/SyncMark.js";
import { CurrentStopCard, TransportCard } from "../components/stop/TransportCard.js";
import { UnsavedBanner } from "../components/stop/UnsavedWork.js";
import { Tile, TileGrid } from "../components/Tile.js";
import { useUnreadCount } from "../hooks/useMessages.js";
import { useClockError, useNow, usePhoneNow } from "../hooks/useNow.js";
import { useOutboxCounts } from "../hooks/useOutbox.js";
import { useAskForPermissions } from "../hooks/usePermissions.js";
import { useIsPaid } from "../hooks/useSession.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { useTransports } from "../hooks/useTransports.js";
import { useUnsavedWork } from "../hooks/useUnsavedWork.js";
import { useDirectives } from "../hooks/useVehicle.js";
import { describeSpan } from "../utils/rules/activityRules.js";
import { isStillAdvised } from "../utils/rules/directiveRules.js";
import { isOffer } from "../utils/rules/transportRules.js";
import { workInOrder } from "../utils/rules/workOrder.js";
import { countOf } from "../utils/words/countOf.js";
import { describeOutbox } from "../utils/words/outboxWords.js";

const CARDS_OF_A_KIND = 3;
// An offer that comes further down is named at the top.
const CARDS_IN_VIEW = 2;
const LOCKED = { label: "Paid", icon: "lock-closed-outline", tone: "grey" };
const NEW = { icon: "sparkles-outline", tone: "blue" };
const UNREAD = { icon: "mail-unread-outline", tone: "red" };

const Work = ({ now, navigation }) => {
	const work = workInOrder(useTransports(), now, useClockError());
	if (work.length === 0) {
		return (
			<NoTransports
				title="No transport assigned."
				hint="A new one shows here as soon as dispatch sends it."
			/>
		);
	}
	const kinds = [...group(work, one => (isOffer(one) ? "new" : "active"))];
	const shown = kinds.flatMap(([, cards]) => cards.slice(0, CARDS_OF_A_KIND));
	const cardOf = (transport, index) => {
		const Card = isOffer(transport) ? TransportCard : CurrentStopCard;
		return <Card key={transport.id} transport={transport} isFirst={index === 0} />;
	};
	const rowTo = (tab, count, what) =>
		count > 0 && (
			<Row
				key={what}
				icon="cube-outline"
				tone="blue"
				title={countOf(count, `${what} transport`)}
				onPress={() => navigation.navigate("Transports", { tab })}
			/>
		);
	return [
		work.findIndex(isOffer) >= CARDS_IN_VIEW &&
			rowTo("new", work.filter(isOffer).length, "new"),
		work.filter(one => shown.includes(one)).map(cardOf),
		kinds.map(([tab, { length }]) => rowTo(tab, length - CARDS_OF_A_KIND, `more ${tab}`)),
	];
};

const LeftOvers = ({ now }) =>
	useTransports()
		.filter(transport => leftOversOf(transport, now).length > 0)
		.map(transport => <OnBoard key={transport.id} transport={transport} />);

const OutboxRow = ({ onPress }) => {
	const { syncState, title, detail } = describeOutbox(useOutboxCounts());
	const { icon, tone } = SYNC_MARKS[syncState];
	const isNotAll = useUnsavedWork().length > 0 && syncState === "sent";
	const said = isNotAll ? "Dispatch has all that you saved" : title;
	return <Row icon={icon} tone={tone} title={said} detail={detail} onPress={onPress} />;
};

const Tiles = ({ navigation, isPaid, offers }) => {
	const unread = useUnreadCount();
	const locked = !isPaid && LOCKED;
	const offered = offers > 0 && { ...NEW, label: `${offers} new` };
	const messages = unread > 0 && { ...UNREAD, label: `${unread} unread` };
	const to = name => ({ label: name, onPress: () => navigation.navigate(name) });
	return (
		<TileGrid>
			<Tile {...to("Status")} icon="pulse-outline" tone="green" />
			<Tile {...to("Transports")} icon="cube-outline" badge={locked || offered} />
			<Tile {...to("Messages")} icon="chatbubbles-outline" badge={messages} />
			<Tile {...to("Refuel")} icon="water-outline" tone="amber" />
			<Tile {...to("Trailers")} icon="link-outline" tone="amber" />
			<Tile
				{...to("Tachograph")}
				icon="speedometer-outline"
				tone="green"
				badge={locked}
			/>
			<Tile {...to("Temperature")} icon="thermometer-outline" />
			<Tile {...to("Settings")} icon="settings-outline" tone="grey" />
		</TileGrid>
	);
};

/** Home may have been left at its tiles, with the top out of view. */
const useTopOnNewOffer = offers => {
	const scroll = useRef(null);
	const known = useRef(offers);
	useEffect(() => {
		const isNew = offer => !known.current.some(({ id }) => id === offer.id);
		if (offers.some(isNew)) scroll.current.scrollTo({ y: 0, animated: false });
		known.current = offers;
	}, [offers]);
	return scroll;
};

export const HomeScreen = ({ navigation }) => {
	useAskForPermissions();
	const now = useNow();
	const phoneNow = usePhoneNow();
	const isPaid = useIsPaid();
	const { current } = useStatuses();
	const directive = useDirectives().find(one => isStillAdvised(one, now));
	const offers = useTransports().filter(isOffer);
	const scroll = useTopOnNewOffer(offers);

	return (
		<Frame>
			<HomeHeader />
			<Scroll ref={scroll}>
				<HomeBanners />
				{isPaid ? (
					<Work now={phoneNow} navigation={navigation} />
				) : (
					<NotInPlan feature="Transports from dispatch come" />
				)}
				<LeftOvers now={phoneNow} />
				<UnsavedBanner />
				<RowGroup>
					<Row
						{...statusLook(current)}
						detail={
							current ? describeSpan(current, phoneNow) : "Tap to say what you are doing"
						}
						onPress={() => navigation.navigate("Status")}
					/>
					<OutboxRow onPress={() => navigation.navigate("Outbox")} />
				</RowGroup>
				{directive && (
					<Row
						icon="water-outline"
						tone="amber"
						title={`Refuel at ${directive.stationName}`}
						detail={describeDirective(directive, now)}
						onPress={() => navigation.navigate("Refuel", { tab: "directives" })}
					/>
				)}
				<Tiles navigation={navigation} isPaid={isPaid} offers={offers.length} />
			</Scroll>
		</Frame>
	);
};
