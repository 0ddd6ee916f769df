/** A failure whose message is written for the user and shown unchanged. */
export class UserError extends Error {}
