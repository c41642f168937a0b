import { expect, test } from "@jest/globals";
import { verdictOf } from "./verdict";

const iPhone = {
  system: "ios",
  connected: true,
  ways: [],
  failing: [],
  getsMail: true,
  phone: { texts: "no_gateway" },
};
const withGateway = { phone: { texts: "available" } };
const withNumber = { phone: { texts: "available", number: "+46701740605" }, ways: ["sms"] };
const setUp = { ...withNumber, textsPassSilence: true };

test.each([
  [{}, "mailOnly", "nightWatch"],
  [{ getsMail: false, soundArmed: false }, "nothing", "sound"],
  [{ system: "android" }, "mailOnly", "ntfy"],
  [{ system: "android", failing: ["ntfy"] }, "mailOnly", "nightWatch"],
  [{ system: "android", ways: ["ntfy"] }, "byNtfy", "test"],
  [{ ways: ["ntfy"] }, "mailOnly", "nightWatch"],
  [{ ways: ["night_watch"] }, "byNightWatch", "test"],
  [withGateway, "mailOnly", "number"],
  [{ ...withGateway, failing: ["sms"] }, "mailOnly", "nightWatch"],
  [withNumber, "unlessSilenced", "contact"],
  [setUp, "byText", "test"],
  [{ ...setUp, tested: true }, "byText", "install"],
  [{ ...setUp, ways: [], failing: ["sms"] }, "textsFailing", "nightWatch"],
  [{ ...setUp, connected: false }, "offline", undefined],
  [{ ways: ["night_watch"], failing: ["in-app"] }, "serverFailing", undefined],
])("%j is %s, and then %s", (facts, standing, next) => {
  expect(verdictOf({ ...iPhone, ...facts })).toEqual({ standing, next });
});
