import type { Position } from "geojson";

const DEGREE_UNITS = 1e7;
/** Outside the range of longitudes. */
const UNKNOWN = -(2 ** 31);
const MOST_FULL = 0.75;

/** Positions by node id. A hash table on typed arrays takes a sixth of the memory that a `Map` would. */
export class NodePositions {
  size = 0;
  #ids = new Float64Array(1024).fill(NaN);
  #coordinates = new Int32Array(2 * 1024);

  has(id: number): boolean {
    return this.#ids[this.#slotOf(id)] === id;
  }

  get(id: number): Position | undefined {
    const slot = this.#slotOf(id);
    const lng = this.#coordinates[2 * slot] ?? UNKNOWN;
    if (this.#ids[slot] !== id || lng === UNKNOWN) return undefined;
    return [lng / DEGREE_UNITS, (this.#coordinates[2 * slot + 1] ?? 0) / DEGREE_UNITS];
  }

  set(id: number, lng: number, lat: number): void {
    this.#put(id, Math.round(lng * DEGREE_UNITS), Math.round(lat * DEGREE_UNITS));
  }

  /** Notes that a node is wanted. It has no position until one is set. */
  reserve(id: number): void {
    if (!this.has(id)) this.#put(id, UNKNOWN, 0);
  }

  #put(id: number, lng: number, lat: number): void {
    const slot = this.#slotOf(id);
    if (this.#ids[slot] !== id) this.size++;
    this.#ids[slot] = id;
    this.#coordinates[2 * slot] = lng;
    this.#coordinates[2 * slot + 1] = lat;
    if (this.size > MOST_FULL * this.#ids.length) this.#grow();
  }

  /** Where the id is, or else the free slot where it belongs. */
  #slotOf(id: number): number {
    const mask = this.#ids.length - 1;
    let slot = Math.imul(id, 0x9e3779b1) >>> Math.clz32(mask);
    while (this.#ids[slot] !== id && !Number.isNaN(this.#ids[slot])) slot = (slot + 1) & mask;
    return slot;
  }

  #grow(): void {
    const [ids, coordinates] = [this.#ids, this.#coordinates];
    this.#ids = new Float64Array(2 * ids.length).fill(NaN);
    this.#coordinates = new Int32Array(2 * coordinates.length);
    this.size = 0;
    ids.forEach((id, slot) => {
      if (!Number.isNaN(id)) this.#put(id, coordinates[2 * slot] ?? 0, coordinates[2 * slot + 1] ?? 0);
    });
  }
}
