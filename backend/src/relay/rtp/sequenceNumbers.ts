/** Extends a 16-bit sequence number to the unbounded index that is nearest to `referenceIndex`. */
export function unwrapSequenceNumber(sequenceNumber: number, referenceIndex: number): number {
  const forwardDistance = (sequenceNumber - referenceIndex) & 0xffff;
  return referenceIndex + (forwardDistance < 0x8000 ? forwardDistance : forwardDistance - 0x10000);
}

export function toSequenceNumber(index: number): number {
  return index & 0xffff;
}
