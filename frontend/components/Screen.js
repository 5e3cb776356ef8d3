import { HeaderHeightContext } from "@react-navigation/elements";
import { createContext, useContext } from "react";
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../context/theme.js";
import { themedStyles } from "../context/ThemeContext.js";
import { ListCell } from "../device/ListCell.js";
import { useIsOverlaid } from "../device/Overlay.js";
import { Banner } from "./Banner.js";
import { Button } from "./Button.js";
import { FormScroll, SCROLLING } from "./FormScroll.js";
import { Column } from "./Layout.js";
import { InGroup } from "./Row.js";

/**
 * The page, clear of the keyboard and the phone's edges, over a sticky footer. That shows a
 * failed `action`, then any `footer`, then the `next` action, which is a Button's props.
 * Under a sheet it keeps its size, or a list could drop the row that opened it.
 */
export const Frame = ({ action, error = action?.error, footer, next, children }) => {
	const colours = useColours();
	const { bottom, left, right } = useSafeAreaInsets();
	const hasFooter = Boolean(error || footer || next);
	return (
		<KeyboardAvoidingView
			behavior="padding"
			enabled={!useIsOverlaid()}
			keyboardVerticalOffset={useContext(HeaderHeightContext) ?? 0}
			style={[styles.fill, colours.page, { paddingLeft: left, paddingRight: right }]}
		>
			<View style={[styles.fill, !hasFooter && { paddingBottom: bottom }]}>
				{children}
			</View>
			{hasFooter && (
				<Column
					style={[
						styles.footer,
						colours.footer,
						{ paddingBottom: Math.max(bottom, SPACE.lg) },
					]}
				>
					{error ? <Banner tone="red" title={error} /> : null}
					{footer}
					{next && <Button busy={action?.busy} {...next} />}
				</Column>
			)}
		</KeyboardAvoidingView>
	);
};

export const Scroll = props => (
	<FormScroll
		style={styles.fill}
		contentContainerStyle={[styles.content, styles.spaced]}
		{...props}
	/>
);

export const Screen = ({ children, ...frame }) => (
	<Frame {...frame}>
		<Scroll>{children}</Scroll>
	</Frame>
);

const idOf = entry => entry.id;
const Gap = () => <View style={styles.gap} />;

const inGroupOf = (count, renderItem) =>
	function renderRow(row) {
		return (
			<InGroup index={row.index} count={count}>
				{renderItem(row)}
			</InGroup>
		);
	};

// Not FlatList's props, or it would go through all its rows for each change above them.
const ListEnds = createContext({});

const Above = () => (
	<Column gap="lg" style={styles.above}>
		{useContext(ListEnds).above}
	</Column>
);

const Below = () => (
	<Column gap="lg" style={styles.below}>
		{useContext(ListEnds).below}
	</Column>
);

/** A virtualised list. With `grouped`, its rows touch; else they are cards with gaps between. */
export const List = ({ above, below, empty, grouped, data, renderItem, ...list }) => (
	<ListEnds value={{ above, below }}>
		<FlatList
			{...SCROLLING}
			data={data}
			renderItem={grouped ? inGroupOf(data.length, renderItem) : renderItem}
			keyExtractor={idOf}
			initialNumToRender={8}
			maxToRenderPerBatch={6}
			windowSize={3}
			contentContainerStyle={styles.content}
			CellRendererComponent={ListCell}
			ListHeaderComponent={above ? Above : undefined}
			ListFooterComponent={below ? Below : undefined}
			ListEmptyComponent={empty}
			ItemSeparatorComponent={grouped ? undefined : Gap}
			{...list}
		/>
	</ListEnds>
);

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { padding: SPACE.lg, width: "100%", maxWidth: 720, alignSelf: "center" },
	spaced: { flexGrow: 1, gap: SPACE.lg },
	footer: { borderTopWidth: 1, padding: SPACE.lg, paddingTop: SPACE.md },
	above: { marginBottom: SPACE.md },
	below: { marginTop: SPACE.lg },
	gap: { height: SPACE.md },
});

const useColours = themedStyles(({ page, card, line }) => ({
	page: { backgroundColor: page },
	footer: { backgroundColor: card, borderColor: line },
}));
