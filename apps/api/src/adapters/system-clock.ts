import { Clock } from './clock';

export class SystemClock extends Clock {
  getNow(): Date {
    return new Date();
  }
}
