const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Only the words: an error may hold a socket or a part of React's tree. */
function plainError(error) {
  return Object.assign(new Error(error.message), { stack: error.stack });
}

/** A worker sends its failures as JSON. One that cannot be written crashes it, and Jest then quietly runs the file again. */
module.exports = class extends ReactNativeEnvironment {
  handleTestEvent({ name, test }) {
    if (name !== "test_done") return;
    test.errors = test.errors.map((entry) => {
      const [error, origin] = [entry].flat();
      return error?.stack ? [plainError(error), origin] : entry;
    });
  }
};
