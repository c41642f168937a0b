import type { GroupType } from "../contracts/groups";

export interface GroupTypeWords {
  name: string;
  /** Whom it suits. */
  suits: string;
  /** What a member's place is called. */
  place: string;
  placeExample: string;
  starterRules: string;
}

function rules(...own: string[]): string {
  return [
    "In an emergency, call 112 first. Then alert the group.",
    ...own,
    "What is shared here stays in the group.",
  ]
    .map((rule, index) => `${index + 1}. ${rule}`)
    .join("\n");
}

export const groupTypeWords: Record<GroupType, GroupTypeWords> = {
  watch: {
    name: "Neighbourhood watch",
    suits: "A street or two that look out for each other",
    place: "House",
    placeExample: "Birch Lane 12",
    starterRules: rules(
      "Watch and report. Never confront or follow anyone.",
      "Describe what a person did, not who you think they are.",
      "Report crimes to the police as well.",
    ),
  },
  community: {
    name: "Community",
    suits: "A village, a district or a local society",
    place: "Area",
    placeExample: "By the school",
    starterRules: rules(
      "Be kind. These are your neighbours.",
      "Keep to local matters, with no advertising.",
      "Do not name or picture anyone as a suspect.",
    ),
  },
  homeowners: {
    name: "Homeowners' association",
    suits: "Owners who share a building or an estate",
    place: "Unit",
    placeExample: "B 1102",
    starterRules: rules(
      "Report damage in shared spaces as soon as you see it.",
      "Take complaints about a neighbour to the board, not to the chat.",
      "Never post door codes. Tell a coordinator when you move out.",
    ),
  },
  renters: {
    name: "Renters' association",
    suits: "Tenants of one building or landlord",
    place: "Flat",
    placeExample: "Stair A, flat 1102",
    starterRules: rules(
      "Report faults to the landlord too. Posting here does not reach them.",
      "Take complaints about a neighbour to a coordinator, not to the chat.",
      "Never post door codes. Tell a coordinator when you move out.",
    ),
  },
  other: {
    name: "Other group",
    suits: "Allotments, a marina, summer houses",
    place: "Address",
    placeExample: "Plot 14",
    starterRules: rules("Be kind, and keep to what the group is for."),
  },
};
