export const SAVE_FAILURE_MESSAGE = "Could not save — try again"
