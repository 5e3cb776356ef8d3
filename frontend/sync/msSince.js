/** Never negative: the driver can set the clock, either way. */
export const msSince = (clock, time) => Math.abs(clock.now() - time);
