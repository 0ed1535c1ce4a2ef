import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import articles from './en/articles.json';
import auth from './en/auth.json';
import billing from './en/billing.json';
import campgrounds from './en/campgrounds.json';
import common from './en/common.json';
import guidance from './en/guidance.json';
import location from './en/location.json';
import maintenance from './en/maintenance.json';
import maneuvers from './en/maneuvers.json';
import map from './en/map.json';
import moderation from './en/moderation.json';
import packs from './en/packs.json';
import planner from './en/planner.json';
import reviews from './en/reviews.json';
import routes from './en/routes.json';
import search from './en/search.json';
import support from './en/support.json';
import sync from './en/sync.json';
import traffic from './en/traffic.json';
import trips from './en/trips.json';
import ui from './en/ui.json';
import units from './en/units.json';
import vehicles from './en/vehicles.json';

const en = {
  account,
  articles,
  auth,
  billing,
  campgrounds,
  common,
  guidance,
  location,
  maintenance,
  maneuvers,
  map,
  moderation,
  packs,
  planner,
  reviews,
  routes,
  search,
  support,
  sync,
  traffic,
  trips,
  ui,
  units,
  vehicles,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React escapes text, and speech must not read entities aloud.
  interpolation: { escapeValue: false },
});
