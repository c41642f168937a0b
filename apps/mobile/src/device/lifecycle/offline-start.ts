/** An installed app already starts with no connection. */
export function prepareOfflineStart(): void {}
