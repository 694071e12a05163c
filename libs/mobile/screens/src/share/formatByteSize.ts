/** For example "640 KB" or "18.1 MB". Rounds up, so that a size over a limit never reads as equal. */
export function formatByteSize(byteSize: number): string {
  const kilobytes = Math.ceil(byteSize / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.ceil(kilobytes / 100) / 10} MB`;
}
