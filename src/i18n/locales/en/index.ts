import {assets} from './assets';
import {auth} from './auth';
import {billing} from './billing';
import {booking} from './booking';
import {common} from './common';
import {errors} from './errors';
import {giftCards} from './giftCards';
import {home} from './home';
import {notifications} from './notifications';
import {profile} from './profile';
import {requests} from './requests';
import {support} from './support';
import {validation} from './validation';

export const en = {
  assets,
  auth,
  billing,
  booking,
  common,
  errors,
  giftCards,
  home,
  notifications,
  profile,
  requests,
  support,
  validation,
};
