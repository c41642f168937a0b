// The entry of the thread that reads resident lists.
// oxlint-disable-next-line import/no-unassigned-import
import "@watch/resident-list/worker";
