/** A permission that is undetermined until the first request, which the user gives `answer`. */
export function createFakePermission(answer = 'granted') {
  let status = 'undetermined';
  let requestCount = 0;
  return {
    getPermission: async () => status,
    async requestPermission() {
      requestCount++;
      if (status === 'undetermined') status = answer;
      return status;
    },
    /** Stands in for a change in the system settings. */
    setPermission(nextStatus) {
      status = nextStatus;
    },
    getRequestCount: () => requestCount,
  };
}
