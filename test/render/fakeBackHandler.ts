const handlers = new Set<() => boolean | null | undefined>();

/** Calls the handlers as Android does: newest first, until one returns true. */
export function emitBackPress() {
  [...handlers].reverse().some((handler) => handler());
}

export default {
  addEventListener: (_eventName: string, handler: () => boolean) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  },
};
