const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Only the words: an error may hold a socket or a part of React's tree. */
function plainError(error) {
  return Object.assign(new Error(error.message), { stack: error.stack });
}

module.exports = class extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ["setTimeout", "setInterval"]) {
      const start = this.global[name];
      this.global[name] = (...call) => {
        const timer = start(...call);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** Timers end with the app, as on a phone. The query cache's last for days, and would keep each file's app in memory. */
  async teardown() {
    for (const timer of this.timers.splice(0)) clearTimeout(timer);
    await super.teardown();
  }

  /** A failure that cannot be written as JSON crashes the worker, and Jest then quietly runs the file again. */
  handleTestEvent({ name, test }) {
    if (name !== "test_done") return;
    test.errors = test.errors.map((entry) => {
      const [error, origin] = [entry].flat();
      return error?.stack ? [plainError(error), origin] : entry;
    });
  }
};
