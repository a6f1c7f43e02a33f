/** A reply that is already UTF-8 JSON. */
export class SerializedJson<Value> {
  /** Never set; it only carries the type of the value. */
  declare readonly valueType?: Value;

  constructor(readonly bytes: Buffer) {}
}
