/** A reason not to start that the operator can put right, shown with no stack trace. */
export class StartError extends Error {}
