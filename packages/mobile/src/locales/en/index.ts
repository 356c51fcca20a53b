// The interface text in English, one file per feature.

import admin from './admin.json';
import auth from './auth.json';
import car from './car.json';
import common from './common.json';
import drive from './drive.json';
import errors from './errors.json';
import map from './map.json';
import menu from './menu.json';
import onboarding from './onboarding.json';
import passes from './passes.json';
import phone from './phone.json';
import places from './places.json';
import pois from './pois.json';
import preview from './preview.json';
import privacy from './privacy.json';
import recovery from './recovery.json';
import reports from './reports.json';
import search from './search.json';
import settings from './settings.json';

export const en = {
  admin,
  auth,
  car,
  common,
  drive,
  errors,
  map,
  menu,
  onboarding,
  passes,
  phone,
  places,
  pois,
  preview,
  privacy,
  recovery,
  reports,
  search,
  settings,
};
