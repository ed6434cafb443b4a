/** The time at which a test server's clock is frozen: Friday 8 January 2027, 10:00 in Barcelona. */
export const TEST_START_TIME = new Date('2027-01-08T09:00:00Z');
