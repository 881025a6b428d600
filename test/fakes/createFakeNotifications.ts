/** A phone's notification centre. `scheduled` maps a notification's id to its ISO fire time. */
export function createFakeNotifications({
  isAllowed = true,
  isExact = true,
} = {}) {
  const scheduled = new Map();
  const shown = [];
  return {
    scheduled,
    shown,
    onPress: () => () => undefined,
    hasPermission: async () => isAllowed,
    requestPermission: async () => isAllowed,
    async show(notification) {
      if (isAllowed) {
        shown.push(notification);
      }
      return isAllowed;
    },
    async schedule({id}, fireAt) {
      if (isAllowed) {
        scheduled.set(id, fireAt.toISOString());
      }
      return isAllowed && isExact;
    },
    getScheduledIds: async () => [...scheduled.keys()],
    cancel: async id => scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
  };
}
