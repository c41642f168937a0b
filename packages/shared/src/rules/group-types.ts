import type { GroupType } from "../contracts/groups";
import { t } from "../i18n/translate";

/** What a member's place is called, and each sentence that holds that word. */
interface PlaceWords {
  place: string;
  yourPlace: string;
  placeMissing: string;
  listedBy: string;
  searchByPlace: string;
  addPlace: string;
  changePlace: string;
}

export interface GroupTypeWords extends PlaceWords {
  name: string;
  /** Whom it suits. */
  suits: string;
  placeExample: string;
  starterRules: string;
}

function rules(...own: string[]): string {
  return [
    t("In an emergency, call 112 first. Then alert the group."),
    ...own,
    t("What is shared here stays in the group."),
  ]
    .map((rule, index) => `${index + 1}. ${rule}`)
    .join("\n");
}

const places = {
  house: (): PlaceWords => ({
    place: t("House", {}, "where a member lives"),
    yourPlace: t("Your house"),
    placeMissing: t("Give your house, so that the coordinator knows who you are."),
    listedBy: t("Members are listed by house."),
    searchByPlace: t("Search by name or house"),
    addPlace: t("Add house"),
    changePlace: t("Change house"),
  }),
  area: (): PlaceWords => ({
    place: t("Area", {}, "where a member lives"),
    yourPlace: t("Your area"),
    placeMissing: t("Give your area, so that the coordinator knows who you are."),
    listedBy: t("Members are listed by area."),
    searchByPlace: t("Search by name or area"),
    addPlace: t("Add area"),
    changePlace: t("Change area"),
  }),
  flat: (): PlaceWords => ({
    place: t("Flat", {}, "where a member lives"),
    yourPlace: t("Your flat"),
    placeMissing: t("Give your flat, so that the coordinator knows who you are."),
    listedBy: t("Members are listed by flat."),
    searchByPlace: t("Search by name or flat"),
    addPlace: t("Add flat"),
    changePlace: t("Change flat"),
  }),
  address: (): PlaceWords => ({
    place: t("Address", {}, "where a member lives"),
    yourPlace: t("Your address"),
    placeMissing: t("Give your address, so that the coordinator knows who you are."),
    listedBy: t("Members are listed by address."),
    searchByPlace: t("Search by name or address"),
    addPlace: t("Add address"),
    changePlace: t("Change address"),
  }),
};

const words: Record<GroupType, () => GroupTypeWords> = {
  watch: () => ({
    name: t("Neighbourhood watch"),
    suits: t("A street or two that look out for each other"),
    ...places.house(),
    placeExample: t("Birch Lane 12"),
    starterRules: rules(
      t("Watch and report. Never confront or follow anyone."),
      t("Describe what a person did, not who you think they are."),
      t("Report crimes to the police as well."),
    ),
  }),
  community: () => ({
    name: t("Community"),
    suits: t("A village, a district or a local society"),
    ...places.area(),
    placeExample: t("By the school"),
    starterRules: rules(
      t("Be kind. These are your neighbours."),
      t("Keep to local matters, with no advertising."),
      t("Do not name or picture anyone as a suspect."),
    ),
  }),
  homeowners: () => ({
    name: t("Homeowners' association"),
    suits: t("Owners who share a building or an estate"),
    ...places.flat(),
    placeExample: t("B 1102"),
    starterRules: rules(
      t("Report damage in shared spaces as soon as you see it."),
      t("Take complaints about a neighbour to the board, not to the chat."),
      t("Never post door codes. Tell a coordinator when you move out."),
    ),
  }),
  renters: () => ({
    name: t("Renters' association"),
    suits: t("Tenants of one building or landlord"),
    ...places.flat(),
    placeExample: t("Stair A, flat 1102"),
    starterRules: rules(
      t("Report faults to the landlord too. Posting here does not reach them."),
      t("Take complaints about a neighbour to a coordinator, not to the chat."),
      t("Never post door codes. Tell a coordinator when you move out."),
    ),
  }),
  other: () => ({
    name: t("Other group"),
    suits: t("Allotments, a marina, summer houses"),
    ...places.address(),
    placeExample: t("Plot 14"),
    starterRules: rules(t("Be kind, and keep to what the group is for.")),
  }),
};

export function groupTypeWords(type: GroupType): GroupTypeWords {
  return words[type]();
}
