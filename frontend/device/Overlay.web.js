import { Modal } from "react-native";

// A browser's Modal has none of the phones' faults, and it holds the keyboard's focus.

export const useIsOverlaid = () => false;

export const OverlayHost = ({ children }) => children;

export const Overlay = ({ label, onClose, children }) => (
	<Modal transparent animationType="fade" aria-label={label} onRequestClose={onClose}>
		{children}
	</Modal>
);
