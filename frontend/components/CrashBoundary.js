import { Component } from "react";
import { Button } from "./Button.js";
import { Centred } from "./Centred.js";
import { EmptyState } from "./EmptyState.js";

/** The store and the sender live outside React, so a crash here stops neither. */
export class CrashBoundary extends Component {
	state = { crashed: false };

	static getDerivedStateFromError() {
		return { crashed: true };
	}

	leave = () => {
		this.props.onLeave?.();
		this.setState({ crashed: false });
	};

	render() {
		if (!this.state.crashed) return this.props.children;
		return (
			<Centred>
				<EmptyState
					icon="bug-outline"
					title="This screen has stopped"
					hint="All that you saved is safe, and is still being sent to dispatch."
				/>
				<Button label="Back to the start" icon="home-outline" onPress={this.leave} />
			</Centred>
		);
	}
}
