/** The source of the current time for every rule, stored instant and job. */
export abstract class Clock {
  abstract getNow(): Date;
}
