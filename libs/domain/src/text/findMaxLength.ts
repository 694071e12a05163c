/** The greatest length up to `limit` that `isAccepted`, by binary search; 0 if there is none. */
export function findMaxLength(limit: number, isAccepted: (length: number) => boolean): number {
  let acceptedLength = 0;
  let rejectedLength = limit + 1;
  while (rejectedLength - acceptedLength > 1) {
    const length = Math.floor((acceptedLength + rejectedLength) / 2);
    if (isAccepted(length)) {
      acceptedLength = length;
    } else {
      rejectedLength = length;
    }
  }
  return acceptedLength;
}
