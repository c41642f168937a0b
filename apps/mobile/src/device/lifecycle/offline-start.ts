/** An installed app already starts with no connection, and its store updates it. */
export function prepareOfflineStart(_language: string): void {}

export function checkForNewBuild(): void {}

export function reloadIfNewBuild(): void {}
