/** Friday 8 January 2027, 09:00 in Riyadh. */
export const DEFAULT_TEST_TIME = '2027-01-08T09:00:00+03:00';

/** A clock that moves only when it is set. */
export function createTestClock() {
  let currentTime = DEFAULT_TEST_TIME;
  return {
    getCurrentTime: () => new Date(currentTime),
    setTime(time) {
      currentTime = time;
    },
    resetTime() {
      currentTime = DEFAULT_TEST_TIME;
    },
  };
}
