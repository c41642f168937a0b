import type { UserId } from "@watch/shared/contracts/ids";
import { type CoordinatorMark, nameMarkApi, type NamesakeMark } from "@watch/shared/contracts/name-marks";
import { useApiQuery } from "#platform/query/queries";

type Marks = { roles: CoordinatorMark[]; namesake: NamesakeMark | undefined };

/** Looks up what is shown beside a person's name. One response serves every screen. */
export function useMarksOf(): (userId: UserId | null | undefined) => Marks {
  const { data } = useApiQuery(nameMarkApi.read, {});
  return (userId) => ({
    roles: data?.coordinators.filter((mark) => mark.userId === userId) ?? [],
    namesake: data?.namesakes.find((mark) => mark.userId === userId),
  });
}
