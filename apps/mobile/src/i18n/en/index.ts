import { auth } from './auth';
import { carPark } from './car-park';
import { common } from './common';
import { history } from './history';
import { insurance } from './insurance';
import { map } from './map';
import { onboarding } from './onboarding';
import { payment } from './payment';
import { profile } from './profile';
import { reservation } from './reservation';
import { search } from './search';
import { support } from './support';
import { trip } from './trip';

export const en = {
  auth,
  carPark,
  common,
  history,
  insurance,
  map,
  onboarding,
  payment,
  profile,
  reservation,
  search,
  support,
  trip,
};
